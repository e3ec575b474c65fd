package cache

import (
	"context"
	"fmt"
	"time"

	"sunslate.app/server/internal/principal"
)

// A user may cause fetchBurst fetches at once, then one per fetchRefillInterval, so that one
// account cannot use up the providers' daily quota.
const (
	fetchBurst          = 500
	fetchRefillInterval = time.Minute
)

// limitFetch makes fetch count against the limit of the user in ctx, if there is one.
func (c *Cache[V]) limitFetch(ctx context.Context, fetch FetchFunc[V]) FetchFunc[V] {
	userID, isFound := principal.FindUserID(ctx)
	if !isFound {
		return fetch
	}
	return func(ctx context.Context) (value V, err error) {
		if err := c.store.fetchLimiter.Consume(userID.String()); err != nil {
			// ErrUnavailable exempts the key from the backoff, which would affect other users.
			return value, fmt.Errorf("%w: %w", err, ErrUnavailable)
		}
		return fetch(ctx)
	}
}
