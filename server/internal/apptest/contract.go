package apptest

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	openapi "sunslate.app/server/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.Load()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// validateResponse checks the status, the headers and any JSON body against the OpenAPI file.
func validateResponse(request *http.Request, response *Response) error {
	contractRouter, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := contractRouter.FindRoute(request)
	if route == nil && response.Status == http.StatusNotFound {
		return nil
	}
	if err != nil {
		return err
	}
	body, err := response.decompressBody()
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   len(body) > 0 && !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(body))
}
