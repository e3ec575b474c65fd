package router

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
)

const (
	// maxFieldCount keeps an error response small however many violations a request has.
	maxFieldCount   = 20
	requiredMessage = "This field is required."
	invalidMessage  = "This value is not valid."
)

// fieldMessages maps a field's dotted path, such as "values.weights.rain", to a message for the user.
type fieldMessages map[string]string

func (f fieldMessages) add(path []string, message string) {
	if len(path) > 0 && len(f) < maxFieldCount {
		f[strings.Join(path, ".")] = message
	}
}

// addViolations walks the error tree that kin-openapi returns.
func (f fieldMessages) addViolations(node any) {
	switch node := node.(type) {
	case openapi3.MultiError:
		for _, child := range node {
			f.addViolations(child)
		}
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			f.add([]string{node.Parameter.Name}, describeParameterViolation(node.Err))
		} else {
			f.addViolations(node.Err)
		}
	case *openapi3.SchemaError:
		f.add(node.JSONPointer(), describeSchemaViolation(node))
	}
}

func describeParameterViolation(err error) string {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return requiredMessage
	}
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return describeSchemaViolation(violation)
	}
	return invalidMessage
}

func describeSchemaViolation(violation *openapi3.SchemaError) string {
	schema := violation.Schema
	switch violation.SchemaField {
	case "required", "nullable":
		return requiredMessage
	case "minLength":
		if schema.MinLength == 1 {
			return requiredMessage
		}
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Enter %v or more.", *schema.Min)
	case "maximum":
		return fmt.Sprintf("Enter %v or less.", *schema.Max)
	case "maxItems":
		return fmt.Sprintf("Use at most %d items.", *schema.MaxItems)
	case "uniqueItems":
		return "List each item once."
	case "enum":
		return "Choose one of the available options."
	default:
		return invalidMessage
	}
}
