package app_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunslate.app/server/dev/weathertest"
)

// seedCount is the number of requests per operation. The seeds are fixed, so a failure repeats.
const seedCount = 50

// checkEveryOperation sends generated requests as a Pro user to each operation that takes input.
func checkEveryOperation(t *testing.T, modify func(*generatedRequest, *rapid.T), isExpectedStatus func(status int) bool) {
	user := weathertest.New(t).NewProUser()
	createdIDsByCollection := map[string][]string{}
	for _, target := range listOperations(t) {
		if len(target.listURLParameters()) == 0 && target.getJSONBodySchema() == nil {
			continue
		}
		collection := strings.Split(target.path, "/")[1]
		requests := rapid.Custom(func(t *rapid.T) *generatedRequest {
			request := drawRequest(t, target, createdIDsByCollection[collection])
			modify(request, t)
			return request
		})
		t.Run(target.OperationID, func(t *testing.T) {
			for seed := range seedCount {
				request := requests.Example(seed)
				response := user.Send(target.method, request.formatURL(), request.body)
				require.True(t, isExpectedStatus(response.Status), "seed %d: %.300s with body %.300v returned %d %s",
					seed, request.formatURL(), request.body, response.Status, response.Body)

				var created struct{ ID string }
				if response.Status == http.StatusCreated && json.Unmarshal(response.Body, &created) == nil && created.ID != "" {
					createdIDsByCollection[collection] = append(createdIDsByCollection[collection], created.ID)
				}
			}
		})
	}
}

func TestInvalidFieldAlwaysGetsValidationError(t *testing.T) {
	checkEveryOperation(t, (*generatedRequest).corruptField, func(status int) bool {
		return status == http.StatusBadRequest || status == http.StatusRequestEntityTooLarge
	})
}

func TestSchemaValidInputNeverGetsInternalError(t *testing.T) {
	checkEveryOperation(t, func(*generatedRequest, *rapid.T) {}, func(status int) bool {
		return status != http.StatusInternalServerError
	})
}
