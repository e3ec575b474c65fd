package router

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
)

// statusClientClosedRequest keeps requests that the client abandoned out of the 5xx logs.
const statusClientClosedRequest = 499

var (
	errInternal         = &apperror.Error{Kind: apperror.KindInternal, Code: "internal", Message: "Something went wrong on our side. Try again."}
	errBodyTooLarge     = &apperror.Error{Kind: apperror.KindTooLarge, Code: "body_too_large", Message: "That is too large to send."}
	errMalformedRequest = &apperror.Error{Kind: apperror.KindInvalid, Code: "malformed_request", Message: "The request is not in the expected format."}
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:        http.StatusInternalServerError,
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindGone:            http.StatusGone,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// abortWithError records err for writeErrors and logRequests, and skips the remaining handlers.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err) // Error returns its argument.
	c.Abort()
}

func reportPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// writeErrors responds with the last error that a later handler recorded.
func writeErrors(c *gin.Context) {
	c.Next()
	failure := c.Errors.Last()
	if failure == nil || c.Writer.Written() {
		return
	}
	if c.Request.Context().Err() != nil {
		c.Status(statusClientClosedRequest)
		return
	}
	writeError(c, failure.Err)
}

func writeError(c *gin.Context, err error) {
	appErr := toAppError(err)
	body := api.ErrorBody{Code: appErr.Code, Message: appErr.Message}
	if len(appErr.Fields) > 0 {
		body.Fields = &appErr.Fields
	}
	c.AbortWithStatusJSON(statusByKind[appErr.Kind], body)
}

func toAppError(err error) *apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	return errInternal
}
