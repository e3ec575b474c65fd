package board

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	inviteCodeLength = 8
	// inviteCodeAlphabet omits 0, O, 1 and I, which look alike. Its 32 characters divide 256 evenly.
	inviteCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = inviteCodeAlphabet[int(randomByte)%len(inviteCodeAlphabet)]
	}
	return string(code)
}

// normalizeInviteCode keeps only the letters and digits of typed, in upper case.
func normalizeInviteCode(typed string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, typed)
}
