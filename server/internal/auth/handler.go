package auth

import (
	"context"

	"sunslate.app/server/internal/api/authapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service  *Service
	sessions *SessionService
}

// NewHandler returns the handler of the auth operations.
func NewHandler(service *Service, sessions *SessionService) authapi.StrictServerInterface {
	return handler{service: service, sessions: sessions}
}

func (h handler) RegisterUser(ctx context.Context, request authapi.RegisterUserRequestObject) (authapi.RegisterUserResponseObject, error) {
	session, err := h.service.Register(ctx, *request.Body)
	return authapi.RegisterUser201JSONResponse(session), err
}

func (h handler) SignInWithPassword(ctx context.Context, request authapi.SignInWithPasswordRequestObject) (authapi.SignInWithPasswordResponseObject, error) {
	session, err := h.service.SignInWithPassword(ctx, *request.Body)
	return authapi.SignInWithPassword200JSONResponse(session), err
}

func (h handler) SignInWithGoogle(ctx context.Context, request authapi.SignInWithGoogleRequestObject) (authapi.SignInWithGoogleResponseObject, error) {
	session, err := h.service.SignInWithGoogle(ctx, *request.Body)
	return authapi.SignInWithGoogle200JSONResponse(session), err
}

func (h handler) RefreshSession(ctx context.Context, request authapi.RefreshSessionRequestObject) (authapi.RefreshSessionResponseObject, error) {
	session, err := h.sessions.Refresh(ctx, request.Body.RefreshToken)
	return authapi.RefreshSession200JSONResponse(session), err
}

func (h handler) RevokeSession(ctx context.Context, request authapi.RevokeSessionRequestObject) (authapi.RevokeSessionResponseObject, error) {
	err := h.sessions.Revoke(ctx, request.Body.RefreshToken)
	return authapi.RevokeSession204Response{}, err
}

func (h handler) RequestPasswordReset(_ context.Context, request authapi.RequestPasswordResetRequestObject) (authapi.RequestPasswordResetResponseObject, error) {
	err := h.service.RequestPasswordReset(request.Body.Email)
	return authapi.RequestPasswordReset204Response{}, err
}

func (h handler) ResetPassword(ctx context.Context, request authapi.ResetPasswordRequestObject) (authapi.ResetPasswordResponseObject, error) {
	session, err := h.service.ResetPassword(ctx, *request.Body)
	return authapi.ResetPassword200JSONResponse(session), err
}

func (h handler) ChangePassword(ctx context.Context, request authapi.ChangePasswordRequestObject) (authapi.ChangePasswordResponseObject, error) {
	err := h.service.ChangePassword(ctx, principal.UserID(ctx), principal.SessionID(ctx), *request.Body)
	return authapi.ChangePassword204Response{}, err
}
