package cache

import (
	"cmp"
	"context"
	"errors"
	"time"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/principal"
)

// By default a user may cause fetchBurst fetches at once, then one per fetchRefillInterval, so
// that one account cannot use up the providers' daily quota.
const (
	fetchBurst          = 500
	fetchRefillInterval = time.Minute
)

var errFetchLimit = apperror.New(apperror.KindRateLimited, "rate_limited",
	"You've looked up a lot of places in a short time. Try again later.")

// limitFetch makes fetch count against the limit of the user in ctx, if there is one.
func (c *Cache[V]) limitFetch(ctx context.Context, fetch FetchFunc[V]) FetchFunc[V] {
	userID, isFound := principal.FindUserID(ctx)
	if !isFound {
		return fetch
	}
	limiter := cmp.Or(c.options.FetchLimiter, c.store.fetchLimiter)
	return func(ctx context.Context) (value V, err error) {
		if limiter.Consume(userID.String()) != nil {
			return value, errFetchLimit
		}
		return fetch(ctx)
	}
}

// isRateLimited reports whether the fetch limit refused the load that returned r.
func (r record) isRateLimited() bool {
	return errors.Is(r.failure, errFetchLimit)
}
