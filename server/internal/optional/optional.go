// Package optional reads the optional fields of requests.
package optional

// GetOr returns *value, or fallback when value is nil.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}
