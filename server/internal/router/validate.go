package router

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sunslate.app/server/internal/apperror"
)

// Instants outside these years are typing errors, and the extreme ones cannot be encoded as JSON.
const (
	minYear = 1900
	maxYear = 2200
)

var validationOptions = &openapi3filter.Options{
	AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	KeepValidatedValue: true,
	MultiError:         true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
			"date-time": openapi3.NewCallbackValidator(validateInstant),
		}),
	},
}

func validateInstant(value string) error {
	var instant time.Time
	if err := instant.UnmarshalText([]byte(value)); err != nil {
		return err
	}
	if instant.Year() < minYear || instant.Year() > maxYear {
		return fmt.Errorf("year %d is outside %d to %d", instant.Year(), minYear, maxYear)
	}
	// Parsing accepts offsets, such as +24:00, that encoding refuses.
	_, err := instant.MarshalText()
	return err
}

func validateRequest(c *gin.Context) {
	matched := getOperation(c)
	if err := validateSchema(c, matched); err != nil {
		abortWithError(c, err)
		return
	}
	if err := validateText(c, matched); err != nil {
		abortWithError(c, err)
	}
}

// validateSchema checks parameters and body against the operation. It also refuses NaN and infinity.
func validateSchema(c *gin.Context, matched *operation) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      matched.route,
		Options:    validationOptions,
	})
	if err == nil {
		return nil
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	fields := fieldMessages{}
	fields.addViolations(err)
	if len(fields) == 0 {
		return errMalformedRequest
	}
	return apperror.InvalidFields(fields)
}

// validateText refuses the strings that PostgreSQL cannot store: NUL bytes and invalid UTF-8.
func validateText(c *gin.Context, matched *operation) error {
	fields := fieldMessages{}
	for _, param := range c.Params {
		fields.addInvalidText([]string{param.Key}, param.Value)
	}
	for name, values := range c.Request.URL.Query() {
		fields.addInvalidText([]string{name}, strings.Join(values, " "))
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		properties, _ := body.ValidatedValue().(map[string]any)
		for name, value := range properties {
			if !slices.Contains(matched.fileFields, name) {
				fields.addInvalidText([]string{name}, value)
			}
		}
	}
	return apperror.InvalidFields(fields)
}

// addInvalidText walks the decoded JSON value at path.
func (f fieldMessages) addInvalidText(path []string, value any) {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
			f.add(path, "Remove the unsupported characters.")
		}
	case []any:
		for index, item := range value {
			f.addInvalidText(append(path, strconv.Itoa(index)), item)
		}
	case map[string]any:
		for key, item := range value {
			f.addInvalidText(append(path, key), item)
		}
	}
}
