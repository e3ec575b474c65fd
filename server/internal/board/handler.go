package board

import (
	"context"

	"sunslate.app/server/internal/api/boardsapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the board operations.
func NewHandler(service *Service) boardsapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) ListBoards(ctx context.Context, _ boardsapi.ListBoardsRequestObject) (boardsapi.ListBoardsResponseObject, error) {
	boards, err := h.service.List(ctx, principal.UserID(ctx))
	return boardsapi.ListBoards200JSONResponse(boards), err
}

func (h handler) CreateBoard(ctx context.Context, request boardsapi.CreateBoardRequestObject) (boardsapi.CreateBoardResponseObject, error) {
	created, err := h.service.Create(ctx, principal.UserID(ctx), request.Body.Name)
	return boardsapi.CreateBoard201JSONResponse(created), err
}

func (h handler) JoinBoard(ctx context.Context, request boardsapi.JoinBoardRequestObject) (boardsapi.JoinBoardResponseObject, error) {
	joined, err := h.service.Join(ctx, principal.UserID(ctx), request.Body.InviteCode)
	return boardsapi.JoinBoard200JSONResponse(joined), err
}

func (h handler) GetBoard(ctx context.Context, request boardsapi.GetBoardRequestObject) (boardsapi.GetBoardResponseObject, error) {
	found, err := h.service.Get(ctx, principal.UserID(ctx), request.ID)
	return boardsapi.GetBoard200JSONResponse(found), err
}

func (h handler) RenameBoard(ctx context.Context, request boardsapi.RenameBoardRequestObject) (boardsapi.RenameBoardResponseObject, error) {
	updated, err := h.service.Rename(ctx, principal.UserID(ctx), request.ID, request.Body.Name)
	return boardsapi.RenameBoard200JSONResponse(updated), err
}

func (h handler) DeleteBoard(ctx context.Context, request boardsapi.DeleteBoardRequestObject) (boardsapi.DeleteBoardResponseObject, error) {
	return boardsapi.DeleteBoard204Response{}, h.service.Delete(ctx, principal.UserID(ctx), request.ID)
}

func (h handler) LeaveBoard(ctx context.Context, request boardsapi.LeaveBoardRequestObject) (boardsapi.LeaveBoardResponseObject, error) {
	return boardsapi.LeaveBoard204Response{}, h.service.Leave(ctx, principal.UserID(ctx), request.ID)
}

func (h handler) SetBoardMemberRole(ctx context.Context, request boardsapi.SetBoardMemberRoleRequestObject) (boardsapi.SetBoardMemberRoleResponseObject, error) {
	updated, err := h.service.SetMemberRole(ctx, principal.UserID(ctx), request.ID, request.UserID, request.Body.Role)
	return boardsapi.SetBoardMemberRole200JSONResponse(updated), err
}

func (h handler) RemoveBoardMember(ctx context.Context, request boardsapi.RemoveBoardMemberRequestObject) (boardsapi.RemoveBoardMemberResponseObject, error) {
	updated, err := h.service.RemoveMember(ctx, principal.UserID(ctx), request.ID, request.UserID)
	return boardsapi.RemoveBoardMember200JSONResponse(updated), err
}
