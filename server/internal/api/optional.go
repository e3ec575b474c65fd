package api

// OmitEmpty returns text as an optional response field, which is absent when text is empty.
func OmitEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
