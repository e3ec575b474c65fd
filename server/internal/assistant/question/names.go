package question

import (
	"slices"
	"strings"
)

// Placeholders stand for names in a sentence, so that "Sunset Cliffs" is not read as a sunset.
const (
	placeToken = "place_"
	shootToken = "shoot_"
)

func matchesWord(typed, nameWord string) bool {
	if typed == nameWord || typed == nameWord+"s" || typed+"s" == nameWord {
		return true
	}
	_, isTypo := computeTypoCost(typed, nameWord)
	return isTypo && !isKnown(typed)
}

// isDistinctive reports whether word can identify a place or a shoot by itself.
func isDistinctive(word string) bool {
	return len(word) > 2 && !isKnown(word)
}

// matchName returns how many leading words name the place called name, or 0 when they do not. A part
// of the name is enough when it has a distinctive word, or two words that are not both on topic.
func matchName(words, name []string) int {
	if len(name) > 1 && words[0] == strings.Join(name, "") {
		return 1
	}
	for offset := range name {
		count := 0
		for count < len(words) && offset+count < len(name) && matchesWord(words[count], name[offset+count]) {
			count++
		}
		part := name[offset : offset+count]
		hasOwnWord := slices.ContainsFunc(part, func(word string) bool { return !isOnTopic(word) })
		isWhole := count == len(name)
		if slices.ContainsFunc(part, isDistinctive) || (hasOwnWord && (isWhole || count > 1)) || (isWhole && count > 1) {
			return count
		}
	}
	return 0
}

// matchPlaces returns the ids of the places that words name, in order, and words with a
// placeholder for each. The longest match wins, and then the shortest name.
func matchPlaces(words []string, places []Entity) (ids, remainder []string) {
	names := make([][]string, len(places))
	for index, place := range places {
		names[index] = splitWords(place.Name)
	}
	for len(words) > 0 {
		bestIndex, bestCount := 0, 0
		for index, name := range names {
			if count := matchName(words, name); count > bestCount || (count == bestCount && len(name) < len(names[bestIndex])) {
				bestIndex, bestCount = index, count
			}
		}
		if bestCount == 0 {
			remainder, words = append(remainder, words[0]), words[1:]
			continue
		}
		if id := places[bestIndex].ID; !slices.Contains(ids, id) {
			ids, remainder = append(ids, id), append(remainder, placeToken)
		}
		words = words[bestCount:]
	}
	return ids, remainder
}

// matchUnknownPlace finds unknown words after "in", "at" or "near", as in "rain in Paris".
func matchUnknownPlace(words []string) (name string, remainder []string) {
	if slices.Contains(words, placeToken) {
		return "", words
	}
	for index, word := range words {
		if word != "in" && word != "at" && word != "near" {
			continue
		}
		start, end := index+1, index+1
		for end < len(words) && (words[end] == "new" || !isOnTopic(correctSpelling(words[end]))) {
			end++
		}
		if name := strings.Join(words[start:end], " "); slices.ContainsFunc(words[start:end], isDistinctive) && !offTopicWord.MatchString(name) {
			return name, slices.Concat(words[:start], []string{placeToken}, words[end:])
		}
	}
	return "", words
}

// titleMatch is how a message refers to one shoot.
type titleMatch struct {
	// indexes are those of the message's words that occur in the title.
	indexes []int
	// isCertain means that the words can mean nothing but the shoot, unlike "sunset at Baker Beach".
	isCertain bool
}

func (m titleMatch) getRank() int {
	if m.isCertain {
		return 100 + len(m.indexes)
	}
	return len(m.indexes)
}

func matchTitle(words, title, placeWords []string) titleMatch {
	var match titleMatch
	for index, word := range words {
		titleIndex := slices.IndexFunc(title, func(titleWord string) bool { return matchesWord(word, titleWord) })
		if titleIndex < 0 || neutralWords[word] != "" || strings.HasPrefix(keywordBySpelling[word], "shoot") {
			continue
		}
		match.indexes = append(match.indexes, index)
		// "A wedding" is any wedding, while "the wedding" is the user's.
		isIndefinite := index > 0 && (words[index-1] == "a" || words[index-1] == "an")
		if titleWord := title[titleIndex]; !isOnTopic(titleWord) && !slices.Contains(placeWords, titleWord) && !isIndefinite {
			isDefinite := index > 0 && slices.Contains([]string{"the", "my", "our"}, words[index-1])
			match.isCertain = match.isCertain || isDistinctive(titleWord) || isDefinite || len(match.indexes) > 1
		}
	}
	return match
}

// matchShoots returns the ids of the shoots whose titles best match words. When the reference is
// certain, it also replaces the title's words with placeholders.
func matchShoots(words []string, context Context) (ids, remainder []string) {
	var placeWords []string
	for _, place := range context.Places {
		placeWords = append(placeWords, splitWords(place.Name)...)
	}
	var best titleMatch
	for _, shoot := range context.Shoots {
		match := matchTitle(words, splitWords(shoot.Name), placeWords)
		if match.getRank() > best.getRank() {
			best, ids = match, nil
		}
		if match.getRank() == best.getRank() && match.getRank() > 0 {
			ids = append(ids, shoot.ID)
		}
	}
	remainder = slices.Clone(words)
	if best.isCertain {
		for _, index := range best.indexes {
			remainder[index] = shootToken
		}
	}
	return ids, remainder
}
