package httpapi

import (
	"net"
	"net/netip"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"golang.org/x/time/rate"

	"toran/server/api"
	"toran/server/internal/apperror"
)

// buildRateLimiter limits each client address on this instance. The limit per recipient is in PostgreSQL.
func buildRateLimiter(requestsPerMinute int) echo.MiddlewareFunc {
	interval := time.Minute / time.Duration(requestsPerMinute)
	store := middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
		Rate: rate.Every(interval), Burst: requestsPerMinute, ExpiresIn: time.Minute,
	})
	limitError := apperror.New(api.ErrorCodeRateLimited,
		"a client address may send %d sign-in requests a minute", requestsPerMinute)
	limitError.RetryAfter = interval

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			isAllowed, err := store.Allow(getClientKey(c.RealIP()))
			if err != nil {
				return err
			}
			if !isAllowed {
				return limitError
			}
			return next(c)
		}
	}
}

// getClientKey groups IPv6 addresses by their /64 prefix, all of which belongs to one client.
func getClientKey(clientAddress string) string {
	address, err := netip.ParseAddr(clientAddress)
	if err != nil || address.Unmap().Is4() {
		return clientAddress
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

// buildIPExtractor turns off Echo's default trust in private networks.
func buildIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxy := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   proxy.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(proxy.Bits(), proxy.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
