// Package text normalizes what users type.
package text

import (
	"strings"
	"unicode"
)

const zeroWidthSpace = '\u200b'

// NormalizeLine trims value and replaces each run of whitespace or control characters with one space.
func NormalizeLine(value string) string {
	words := strings.FieldsFunc(value, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == zeroWidthSpace
	})
	return strings.Join(words, " ")
}
