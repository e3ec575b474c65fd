package router

import "github.com/gin-gonic/gin"

// strictOptions and serverOptions match the option structs of every generated package.
type (
	strictOptions = struct {
		RequestErrorHandlerFunc  func(*gin.Context, error)
		HandlerErrorFunc         func(*gin.Context, error)
		ResponseErrorHandlerFunc func(*gin.Context, error)
	}
	serverOptions[Middleware any] = struct {
		BaseURL      string
		Middlewares  []Middleware
		ErrorHandler func(*gin.Context, error, int)
	}
)

// Register serves the operations of one OpenAPI tag, replacing the generated error handlers,
// which would expose internal error text:
//
//	router.Register(engine, authapi.RegisterHandlersWithOptions, authapi.NewStrictHandlerWithOptions, handler)
//
// The generator declares identical types in each tag's package, hence the type parameters. They
// are all inferred, provided that handler has the type StrictServerInterface.
func Register[
	StrictServer, Server, Middleware any,
	StrictFunc ~func(*gin.Context, any) (any, error),
	StrictMiddleware ~func(StrictFunc, string) StrictFunc,
	StrictOptions ~strictOptions,
	ServerOptions ~serverOptions[Middleware],
](
	engine gin.IRouter,
	registerHandlers func(gin.IRouter, Server, ServerOptions),
	newStrictHandler func(StrictServer, []StrictMiddleware, StrictOptions) Server,
	handler StrictServer,
) {
	useContextCopy := func(next StrictFunc, _ string) StrictFunc {
		return func(c *gin.Context, request any) (any, error) { return next(copyContext(c), request) }
	}
	server := newStrictHandler(handler, []StrictMiddleware{useContextCopy}, StrictOptions{
		RequestErrorHandlerFunc:  abortMalformedRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	registerHandlers(engine, server, ServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortMalformedRequest(c, err) },
	})
}

// copyContext returns a context that may outlive the request. Gin reuses c for a later request,
// while goroutines of database/sql and net/http can still be reading it.
func copyContext(c *gin.Context) *gin.Context {
	copied := c.Copy()
	copied.Writer = c.Writer
	return copied
}

// abortMalformedRequest discards the decoding error, whose text can quote the request.
func abortMalformedRequest(c *gin.Context, _ error) {
	abortWithError(c, errMalformedRequest)
}
