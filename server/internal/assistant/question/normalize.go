package question

import (
	"cmp"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

type rewrite struct {
	pattern     *regexp.Regexp
	replacement string
}

// compilePattern compiles a pattern that matches whole words only.
func compilePattern(pattern string) *regexp.Regexp {
	return regexp.MustCompile(`\b(?:` + pattern + `)\b`)
}

func applyRewrites(text string, rewrites []rewrite) string {
	for _, rule := range rewrites {
		text = rule.pattern.ReplaceAllString(text, rule.replacement)
	}
	return text
}

// symbolRewrites run before punctuation is dropped.
var symbolRewrites = []rewrite{
	{regexp.MustCompile(`[\p{Mn}'’‘]`), ""},
	{regexp.MustCompile(`@`), " at "},
	{regexp.MustCompile(`[&+]`), " and "},
	{regexp.MustCompile(`([ap])\.m\b`), "${1}m"},
	{compilePattern(`2m[or]+w?`), "tomorrow"},
	{compilePattern(`2(nite|night)`), "tonight"},
	{compilePattern(`2day`), "today"},
	{compilePattern(`b4`), "before"},
	{compilePattern(`w/e`), "weekend"},
	{compilePattern(`b.roll`), "video"},
	{compilePattern(`(\d{4})-(\d\d?)-(\d\d?)`), "$1/$2/$3"},
	{regexp.MustCompile(`\b(\d\d?)[.h](\d\d)`), "$1:$2"},
	{regexp.MustCompile(`(\d|\d ?[ap]m|\dth) ?[-–] ?(\d)`), "$1 to $2"},
	{regexp.MustCompile(`(day|mon|tues?|wed|thu|thurs|fri|sat)[-–](mon|tue|wed|thu|fri|sat|sun)`), "$1 to $2"},
}

var wordPattern = regexp.MustCompile(`\d+(?:[:/]\d+)*|\p{L}+`)

// splitWords returns the lower-case words and numbers of text, without accents or punctuation.
func splitWords(text string) []string {
	return wordPattern.FindAllString(applyRewrites(strings.ToLower(norm.NFKD.String(text)), symbolRewrites), -1)
}

// phraseRewrites run on keywords, and reduce phrases to the keyword that they mean.
var phraseRewrites = []rewrite{
	{compilePattern(`^((hey|hi|hello) )?good (morning|afternoon|evening) (what|how|when|where|will|is|can|any)`), "$4"},
	{compilePattern(`sun (\w+ ){0,2}?(rise|up) (and|or) (set|(go )?down)`), "sunrise and sunset"},
	{compilePattern(`sun (\w+ ){0,2}?(set|setting|down|disappears?|dips?)`), "sunset"},
	{compilePattern(`sun (\w+ ){0,2}?(rise|up)`), "sunrise"},
	{compilePattern(`first light|gets? light`), "dawn"},
	{compilePattern(`last light|lose (the )?light|light (go|goes|fades?|runs? out)`), "dusk"},
	{compilePattern(`(golden|magic) (hour|light)`), "golden"},
	{compilePattern(`blue hour`), "blue"},
	{compilePattern(`blue sky`), "cloud"},
	{compilePattern(`sweet spot`), "best time"},
	{compilePattern(`still air|air (be )?still`), "wind"},
	{compilePattern(`(run|walk|talk) me to|fill me in|brief me`), "weather"},
	{compilePattern(`marine layer`), "fog"},
	{compilePattern(`night sky|photo stars`), "stars"},
	{compilePattern(`milkyway (way )?night|(next|good) night (for|to see|to shoot) (the )?milkyway`), "milkyway"},
	{compilePattern(`solar noon|(hour of|much) light|day length|how long is the day`), "daylight"},
	{compilePattern(`(the|any|some|much|of|get|see|be|full|direct|harsh|no|more|most) sun`), "$1 sunlight_"},
	{compilePattern(`sun`), "sunday"},
	{compilePattern(`how come`), "why"},
	{compilePattern(`^y (is|so|does|did)`), "why $1"},
	{compilePattern(`break (\w+ ){0,3}?down`), "explain $1"},
	{compilePattern(`(which|that|this|the|good|best|better|next) 1 (is|has|of|for|looks|should)`), "$1 $2"},
	{compilePattern(`right now|at the moment|at present|this (minute|hour|moment)`), "now"},
}

// normalizeSentence corrects typos and replaces synonyms and phrases with their keywords.
func normalizeSentence(words []string) string {
	keywords := make([]string, len(words))
	for index, word := range words {
		word = correctSpelling(word)
		keywords[index] = cmp.Or(keywordBySpelling[word], word)
	}
	return strings.Join(strings.Fields(applyRewrites(strings.Join(keywords, " "), phraseRewrites)), " ")
}
