package question_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/assistant/question"
)

const (
	minuteLayout    = "2006-01-02T15:04"
	minimumAccuracy = 0.9
)

// label is what a question should parse to. Start and End are empty when it names no time.
type label struct {
	Intent     question.Intent
	Start, End string
}

// evaluationSet is a file of model-labelled questions.
type evaluationSet struct {
	Now       string
	Places    []string
	Shoots    []string
	Questions []struct {
		label
		Text     string
		Previous string
	}
}

func toEntities(names []string) []question.Entity {
	entities := make([]question.Entity, len(names))
	for index, name := range names {
		entities[index] = question.Entity{ID: name, Name: name, Zone: time.UTC}
	}
	return entities
}

func parseAfter(previousText, text string, context question.Context) question.Question {
	if previousText != "" {
		context.Previous = new(question.Parse(previousText, context))
	}
	return question.Parse(text, context)
}

func toLabel(parsed question.Question) label {
	if len(parsed.Period) == 0 || parsed.Intent == question.Unsupported {
		return label{Intent: parsed.Intent}
	}
	start, _ := parsed.Period[0].Bounds(time.UTC)
	_, end := parsed.Period[len(parsed.Period)-1].Bounds(time.UTC)
	return label{parsed.Intent, start.Format(minuteLayout), end.Format(minuteLayout)}
}

func TestEvaluationSetsGetTheRightIntentAndPeriod(t *testing.T) {
	paths, err := filepath.Glob("testdata/*.json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			content, err := os.ReadFile(filepath.Clean(path))
			require.NoError(t, err)
			var set evaluationSet
			require.NoError(t, json.Unmarshal(content, &set))
			now, err := time.Parse(minuteLayout, set.Now)
			require.NoError(t, err)
			context := question.Context{Now: now, Places: toEntities(set.Places), Shoots: toEntities(set.Shoots)}

			correctCount := 0
			for _, entry := range set.Questions {
				if actual := toLabel(parseAfter(entry.Previous, entry.Text, context)); actual == entry.label {
					correctCount++
				} else {
					t.Logf("%q: expected %v, got %v", entry.Text, entry.label, actual)
				}
			}
			t.Logf("%d of %d correct", correctCount, len(set.Questions))
			assert.GreaterOrEqual(t, float64(correctCount)/float64(len(set.Questions)), minimumAccuracy)
		})
	}
}
