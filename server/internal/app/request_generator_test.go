package app_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"pgregory.net/rapid"

	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/optional"
)

var unusualTexts = []string{
	" ", "Local", "Mars/Olympus", "' OR ''='", `"\`, "%_", "?", "@name", "<b>&", "a\r\nb", "\u202e🌅", strings.Repeat("é", 60),
}

// plausibleTextsByField lets requests pass the rules that the schema does not express.
var plausibleTextsByField = map[string]string{"timezone": "Europe/Oslo", "email": "ana@example.test"}

// knownValues are favoured over random ones, so that requests reach existing records.
type knownValues struct {
	ids  []string
	jpeg []byte
}

// generatedRequest holds schema-valid input for one operation.
type generatedRequest struct {
	operation  operation
	known      knownValues
	parameters map[string]any
	body       any
	fields     []generatedField
}

// generatedField locates one parameter or property, so that its value can be replaced.
type generatedField struct {
	parent map[string]any
	name   string
	schema *openapi3.Schema
}

func drawRequest(t *rapid.T, target operation, known knownValues) *generatedRequest {
	request := &generatedRequest{operation: target, known: known, parameters: map[string]any{}}
	for _, parameter := range target.listURLParameters() {
		request.drawField(t, request.parameters, parameter.Name, parameter.Schema.Value)
	}
	if schema := target.getBodySchema(); schema != nil {
		request.body = request.drawValue(t, "body", schema)
	}
	return request
}

func (r *generatedRequest) drawField(t *rapid.T, parent map[string]any, name string, schema *openapi3.Schema) {
	if len(schema.AllOf) == 1 {
		schema = schema.AllOf[0].Value
	}
	parent[name] = r.drawValue(t, name, schema)
	// A file has no value that the schema forbids.
	if schema.Format != "binary" {
		r.fields = append(r.fields, generatedField{parent: parent, name: name, schema: schema})
	}
}

func (r *generatedRequest) drawValue(t *rapid.T, name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return rapid.SampledFrom(schema.Enum).Draw(t, name)
	case schema.Type.Is("boolean"):
		return rapid.Bool().Draw(t, name)
	case schema.Type.Is("integer"):
		return rapid.Int64Range(int64(optional.GetOr(schema.Min, -1<<62)), int64(optional.GetOr(schema.Max, 1<<62))).Draw(t, name)
	case schema.Type.Is("number"):
		return rapid.Float64Range(optional.GetOr(schema.Min, -1e300), optional.GetOr(schema.Max, 1e300)).Draw(t, name)
	case schema.Format == "binary":
		truncated := r.known.jpeg[:rapid.IntRange(0, len(r.known.jpeg)).Draw(t, "length")]
		return rapid.OneOf(rapid.Just(r.known.jpeg), rapid.Just(truncated), rapid.SliceOf(rapid.Byte())).Draw(t, name)
	case schema.Type.Is("string"):
		return r.drawString(t, name, schema)
	case schema.Type.Is("array"):
		items := make([]any, rapid.IntRange(0, 3).Draw(t, name))
		for index := range items {
			items[index] = r.drawValue(t, name, schema.Items.Value)
		}
		return items
	default:
		object := map[string]any{}
		for _, property := range slices.Sorted(maps.Keys(schema.Properties)) {
			if slices.Contains(schema.Required, property) || rapid.Bool().Draw(t, "has "+property) {
				r.drawField(t, object, property, schema.Properties[property].Value)
			}
		}
		return object
	}
}

func (r *generatedRequest) drawString(t *rapid.T, name string, schema *openapi3.Schema) string {
	isPlausible := rapid.SampledFrom([]bool{true, true, false}).Draw(t, "is plausible")
	switch {
	case schema.Format == "uuid" && isPlausible && len(r.known.ids) > 0:
		return rapid.SampledFrom(r.known.ids).Draw(t, name)
	case schema.Format == "uuid":
		return rapid.Make[uuid.UUID]().Draw(t, name).String()
	case schema.Format == "date-time" && isPlausible:
		return apptest.StartTime.Add(time.Duration(rapid.IntRange(0, 30).Draw(t, name)) * time.Hour).Format(time.RFC3339)
	case schema.Format == "date-time":
		return rapid.SampledFrom([]string{"1900-01-01T00:00:00+14:00", "2200-12-31T23:59:59.999999999-12:00"}).Draw(t, name)
	case schema.Pattern != "":
		return rapid.StringMatching(schema.Pattern).Draw(t, name)
	case isPlausible && plausibleTextsByField[name] != "":
		return plausibleTextsByField[name]
	default:
		longest := strings.Repeat("x", int(optional.GetOr(schema.MaxLength, 10_000)))
		return rapid.OneOf(rapid.SampledFrom(unusualTexts), rapid.Just(longest), rapid.StringN(0, len(longest), -1)).Draw(t, name)
	}
}

// corruptField replaces one field with a value that its schema or the router forbids.
func (r *generatedRequest) corruptField(t *rapid.T) {
	field := rapid.SampledFrom(r.fields).Draw(t, "field")
	field.parent[field.name] = rapid.SampledFrom(listInvalidValues(field.schema)).Draw(t, "invalid value")
}

func listInvalidValues(schema *openapi3.Schema) []any {
	values := []any{"a\x00b"}
	if !schema.Type.Is("string") || schema.Format != "" || len(schema.Enum) > 0 {
		values = append(values, "NaN", json.Number("1e999"), "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z")
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("x", int(*schema.MaxLength)+1), strings.Repeat("x", 100_000))
	}
	if schema.Min != nil {
		values = append(values, *schema.Min-1)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max+1)
	}
	return values
}

func (r *generatedRequest) formatURL() string {
	path, query := r.operation.path, url.Values{}
	for _, parameter := range r.operation.listURLParameters() {
		value := fmt.Sprint(r.parameters[parameter.Name])
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(value), 1)
		} else {
			query.Set(parameter.Name, value)
		}
	}
	return path + "?" + query.Encode()
}

func (r *generatedRequest) encodeBody(t *testing.T) (content []byte, contentType string) {
	if r.operation.hasMultipartBody() {
		return apptest.EncodeBody(t, apptest.EncodeForm(t, r.body.(apptest.Object)))
	}
	return apptest.EncodeBody(t, r.body)
}
