// Package router builds the Gin engine. The OpenAPI file decides which routes are served, which
// need a token, and what input they accept.
package router

import (
	"fmt"
	"log/slog"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/ratelimit"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Options holds the dependencies of the middleware.
type Options struct {
	Logger        *slog.Logger
	Authenticator Authenticator
	// AddressLimiter limits the operations marked x-rate-limited, per client address.
	AddressLimiter *ratelimit.Limiter
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies []string
}

// New returns an engine with all middleware and no routes. Add routes with Register.
func New(options Options) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(
		logRequests(options.Logger),
		matchOperation(operations),
		compressResponses(),
		writeErrors,
		gin.CustomRecoveryWithWriter(nil, reportPanic),
		limitByAddress(options.AddressLimiter),
		authenticate(options.Authenticator),
		limitBodies(),
		validateRequest,
	)
	return engine, nil
}

func compressResponses() gin.HandlerFunc {
	compress := gzip.Gzip(gzip.BestSpeed)
	return func(c *gin.Context) {
		if getOperation(c).isCompressed {
			compress(c)
		}
	}
}
