package service

import (
	"crypto/sha256"
	"fmt"
	"net/netip"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/time/rate"

	"tallyroute/server/internal/domain"
)

const (
	maxLoginBuckets = 50_000
	ipv6NetworkBits = 64 // One subscriber has at least this much address space.
)

// failureLimit allows burst failures at once, and one more after each interval.
type failureLimit struct {
	burst    int
	interval time.Duration
}

var (
	accountFailureLimit = failureLimit{burst: 10, interval: time.Minute}
	networkFailureLimit = failureLimit{burst: 50, interval: 12 * time.Second}

	errRateLimited = domain.Errorf(domain.CodeRateLimited, "too many failed logins; retry after 60 seconds")
)

// loginBucket identifies one counter of failures. The key is a hash, so that its size is fixed.
type loginBucket struct {
	key   [sha256.Size]byte
	limit failureLimit
}

// listLoginBuckets returns the counters of a login attempt. None is keyed by the username alone,
// which would let anyone lock an account. The user's own device has a counter that no other client
// can reach, so it can log in even when it shares its address with an attacker.
func listLoginBuckets(username, deviceID string, isOwnDevice bool, clientIP string) []loginBucket {
	if isOwnDevice {
		return []loginBucket{newLoginBucket(accountFailureLimit, "device", deviceID, username)}
	}
	network := clientIP
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		network = netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
	}
	return []loginBucket{
		newLoginBucket(accountFailureLimit, "network", network, username),
		newLoginBucket(networkFailureLimit, "network", network),
	}
}

func newLoginBucket(limit failureLimit, keyParts ...string) loginBucket {
	return loginBucket{key: sha256.Sum256(fmt.Appendf(nil, "%q", keyParts)), limit: limit}
}

// loginLimiter counts the failed logins of this process, in at most maxLoginBuckets counters.
type loginLimiter struct {
	mutex    sync.Mutex
	limiters *expirable.LRU[[sha256.Size]byte, *rate.Limiter]
}

func newLoginLimiter() *loginLimiter {
	const noExpiry = 0
	return &loginLimiter{limiters: expirable.NewLRU[[sha256.Size]byte, *rate.Limiter](maxLoginBuckets, nil, noExpiry)}
}

// checkLimits returns CodeRateLimited when one of buckets allows no further failure.
func (l *loginLimiter) checkLimits(buckets []loginBucket, now time.Time) error {
	for _, bucket := range buckets {
		if limiter, exists := l.limiters.Get(bucket.key); exists && limiter.TokensAt(now) < 1 {
			return errRateLimited
		}
	}
	return nil
}

// recordResult checks the limits again, so that parallel attempts beyond them do not reveal their
// result, and then counts a failure.
func (l *loginLimiter) recordResult(buckets []loginBucket, failed bool, now time.Time) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if err := l.checkLimits(buckets, now); err != nil || !failed {
		return err
	}
	for _, bucket := range buckets {
		limiter, exists := l.limiters.Get(bucket.key)
		if !exists {
			limiter = rate.NewLimiter(rate.Every(bucket.limit.interval), bucket.limit.burst)
			l.limiters.Add(bucket.key, limiter)
		}
		limiter.ReserveN(now, 1)
	}
	return nil
}
