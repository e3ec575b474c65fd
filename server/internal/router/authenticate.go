package router

import (
	"context"
	"errors"
	"strings"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/principal"
)

// Authenticator resolves an access token. It returns apperror.ErrUnauthenticated to refuse one.
type Authenticator interface {
	Authenticate(ctx context.Context, accessToken string) (principal.Principal, error)
}

func authenticate(authenticator Authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		if getOperation(c).isPublic {
			return
		}
		ctx, accessToken := c.Request.Context(), getBearerToken(c)
		caller, err := authenticator.Authenticate(ctx, accessToken)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Request = c.Request.WithContext(principal.NewContext(ctx, caller))
		c.Next()

		// Deleting an account makes its running requests fail on missing rows and foreign keys.
		if failure := c.Errors.Last(); failure != nil && apperror.KindOf(failure.Err) == apperror.KindInternal {
			if _, err := authenticator.Authenticate(ctx, accessToken); errors.Is(err, apperror.ErrUnauthenticated) {
				abortWithError(c, err)
			}
		}
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
