package router

import (
	"net/netip"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/ratelimit"
)

// ipv6SubscriberPrefixBits is the size of the address block that one IPv6 subscriber controls.
const ipv6SubscriberPrefixBits = 64

func limitByAddress(limiter *ratelimit.Limiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !getOperation(c).isRateLimited {
			return
		}
		if err := limiter.Consume(getAddressKey(c.ClientIP())); err != nil {
			abortWithError(c, err)
		}
	}
}

func getAddressKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
