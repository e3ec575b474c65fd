package question

import (
	_ "embed"
	"math"
	"slices"
	"strings"

	"github.com/agnivade/levenshtein"
)

var (
	//go:embed vocabulary/keywords.txt
	keywordFile string
	//go:embed vocabulary/neutral.txt
	neutralFile string
	//go:embed vocabulary/ordinary.txt
	ordinaryFile string
)

var (
	keywordBySpelling = indexByFirstWord(keywordFile)
	neutralWords      = indexByFirstWord(neutralFile)
	ordinaryWords     = indexByFirstWord(ordinaryFile)
	patternWords      = listPatternWords()
	// correctionTargets lists keywords first, so that they win a tie.
	correctionTargets = slices.Concat(slices.Concat(readLines(keywordFile)...), slices.Concat(readLines(neutralFile)...))
)

func readLines(file string) [][]string {
	var lines [][]string
	for line := range strings.Lines(file) {
		if words := strings.Fields(line); len(words) > 0 && words[0] != "#" {
			lines = append(lines, words)
		}
	}
	return lines
}

// indexByFirstWord maps each word of file to the first word of its line.
func indexByFirstWord(file string) map[string]string {
	index := map[string]string{}
	for _, words := range readLines(file) {
		for _, word := range words {
			index[word] = words[0]
		}
	}
	return index
}

// isOnTopic reports whether word is a keyword, a neutral word, a number or a placeholder.
func isOnTopic(word string) bool {
	return keywordBySpelling[word] != "" || neutralWords[word] != "" || strings.ContainsAny(word, "0123456789_")
}

func isKnown(word string) bool {
	return isOnTopic(word) || ordinaryWords[word] != "" || patternWords[word]
}

// listPatternWords returns the words that phrases and evidence spell out, which are never typos.
func listPatternWords() map[string]bool {
	var sources []string
	for _, rule := range slices.Concat(phraseRewrites, timeRewrites) {
		sources = append(sources, rule.pattern.String())
	}
	for _, entry := range evidenceTable {
		sources = append(sources, entry.pattern.String())
	}
	words := map[string]bool{}
	for _, word := range wordPattern.FindAllString(strings.Join(sources, " "), -1) {
		words[word] = true
	}
	return words
}

func isTransposition(a, b string) bool {
	for index := 0; len(a) == len(b) && index < len(a)-1; index++ {
		if a[index] != b[index] {
			return a[index] == b[index+1] && a[index+1] == b[index] && a[index+2:] == b[index+2:]
		}
	}
	return false
}

// computeTypoCost returns a cost that is lower for likelier typos, and false when typed is too far
// from intended. Short words tolerate less, because most of their neighbours are other words.
func computeTypoCost(typed, intended string) (cost int, isTypo bool) {
	if len(typed) >= 3 && isTransposition(typed, intended) {
		return 0, true
	}
	length := max(len(typed), len(intended))
	if length < 4 || length-min(len(typed), len(intended)) > 2 || (typed[0] != intended[0] && length < 7) {
		return 0, false
	}
	distance := levenshtein.ComputeDistance(typed, intended)
	cost = 2 * distance
	// A dropped letter is likelier than a wrong one: "wether" is "weather", not "wetter".
	if len(typed) < len(intended) {
		cost--
	}
	if length == 4 {
		// Only a dropped vowel, as in "wnd", or a doubled letter, as in "fogg".
		isDoubled := string(slices.Compact([]byte(typed))) == intended
		return cost, distance == 1 && (isDoubled || !strings.ContainsAny(typed, "aeiou"))
	}
	return cost, distance == 1 || (distance == 2 && length >= 8 && typed[:2] == intended[:2])
}

// correctSpelling returns the vocabulary word that an unknown word is a typo of, or else word.
func correctSpelling(word string) string {
	if isKnown(word) {
		return word
	}
	best, bestCost := word, math.MaxInt
	for _, target := range correctionTargets {
		if cost, isTypo := computeTypoCost(word, target); isTypo && cost < bestCost {
			best, bestCost = target, cost
		}
	}
	return best
}
