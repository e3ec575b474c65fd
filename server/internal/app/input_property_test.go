package app_test

import (
	"bytes"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

// seedCount is the number of requests per operation. The seeds are fixed, so a failure repeats.
const seedCount = 50

// populatedAccount is a Pro user with one record in each collection.
type populatedAccount struct {
	*apptest.User
	idsByCollection map[string][]string
}

func newPopulatedAccount(t *testing.T) populatedAccount {
	board := newServerWithEveryProvider(t).NewBoard()
	return populatedAccount{User: board.Owner, idsByCollection: map[string][]string{
		"boards":     {board.ID.String(), board.AddMember(api.BoardRoleEditor).ID.String()},
		"categories": {board.Owner.CreateCategory("Brand").ID.String()},
		"locations":  {board.Owner.CreateLocation("Pier").ID.String()},
		"shoots":     {board.Owner.CreateShoot().ID.String()},
	}}
}

func (a populatedAccount) newRequestGenerator(t *testing.T, target operation, isCorrupted bool) *rapid.Generator[*generatedRequest] {
	known := knownValues{ids: a.idsByCollection[strings.Split(target.path, "/")[1]], jpeg: apptest.EncodeJPEG(t, 8)}
	return rapid.Custom(func(t *rapid.T) *generatedRequest {
		request := drawRequest(t, target, known)
		if isCorrupted {
			request.corruptField(t)
		}
		return request
	})
}

func (a populatedAccount) sendRequest(request *generatedRequest, content []byte, contentType string) *apptest.Response {
	return a.WithHeader("Content-Type", contentType).Send(request.operation.method, request.formatURL(), content)
}

// checkEveryOperation sends generated requests to each operation that takes input.
func checkEveryOperation(t *testing.T, isCorrupted bool, isExpectedStatus func(status int) bool) {
	account := newPopulatedAccount(t)
	for _, target := range listOperations(t) {
		if len(target.listURLParameters()) == 0 && target.RequestBody == nil {
			continue
		}
		t.Run(target.OperationID, func(t *testing.T) {
			requests := account.newRequestGenerator(t, target, isCorrupted)
			for seed := range seedCount {
				request := requests.Example(seed)
				content, contentType := request.encodeBody(t)

				response := account.sendRequest(request, content, contentType)

				require.True(t, isExpectedStatus(response.Status), "seed %d: %.300s with body %.300v returned %d %s",
					seed, request.formatURL(), request.body, response.Status, response.Body)
			}
		})
	}
}

// forEachOperationWithBody calls check with one schema-valid request for each operation.
func forEachOperationWithBody(t *testing.T, check func(*testing.T, populatedAccount, *generatedRequest)) {
	account := newPopulatedAccount(t)
	for _, target := range listOperations(t) {
		if target.RequestBody != nil {
			t.Run(target.OperationID, func(t *testing.T) { check(t, account, account.newRequestGenerator(t, target, false).Example(0)) })
		}
	}
}

func TestInvalidFieldAlwaysGetsValidationError(t *testing.T) {
	checkEveryOperation(t, true, func(status int) bool {
		return status == http.StatusBadRequest || status == http.StatusRequestEntityTooLarge
	})
}

func TestSchemaValidInputNeverGetsInternalError(t *testing.T) {
	checkEveryOperation(t, false, func(status int) bool { return status != http.StatusInternalServerError })
}

func TestMalformedBodyAlwaysGets400(t *testing.T) {
	forEachOperationWithBody(t, func(t *testing.T, account populatedAccount, request *generatedRequest) {
		content, contentType := request.encodeBody(t)
		deeplyNested := bytes.Repeat([]byte("["), 50_000)
		for _, malformed := range [][]byte{nil, content[:len(content)/2], []byte("null"), []byte("[]"), {0xff, 0}, deeplyNested} {
			assert.Equal(t, http.StatusBadRequest, account.sendRequest(request, malformed, contentType).Status, "body %.100q", malformed)
		}
	})
}

func TestWrongContentTypeAlwaysGets400(t *testing.T) {
	forEachOperationWithBody(t, func(t *testing.T, account populatedAccount, request *generatedRequest) {
		content, _ := request.encodeBody(t)
		for _, contentType := range []string{"", "text/plain", "multipart/form-data"} {
			assert.Equal(t, http.StatusBadRequest, account.sendRequest(request, content, contentType).Status, "Content-Type %q", contentType)
		}
	})
}

func TestOversizedBodyAlwaysGets413(t *testing.T) {
	padding := bytes.Repeat([]byte(" "), 6<<20)
	forEachOperationWithBody(t, func(t *testing.T, account populatedAccount, request *generatedRequest) {
		content, contentType := request.encodeBody(t)

		assert.Equal(t, http.StatusRequestEntityTooLarge, account.sendRequest(request, slices.Concat(content, padding), contentType).Status)
	})
}
