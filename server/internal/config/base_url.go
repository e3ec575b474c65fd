package config

import (
	"errors"
	"net/url"
	"strings"
)

// BaseURL is the address of a data provider, without a trailing slash. It is empty when unset.
type BaseURL string

// UnmarshalText rejects an address to which a request path cannot be appended.
func (b *BaseURL) UnmarshalText(text []byte) error {
	trimmed := strings.TrimRight(strings.TrimSpace(string(text)), "/")
	address, err := url.Parse(trimmed)
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.Host == "" ||
		strings.ContainsAny(trimmed, "?#") {
		return errors.New("expected an http or https address without a query, such as https://weather.example.com")
	}
	*b = BaseURL(trimmed)
	return nil
}
