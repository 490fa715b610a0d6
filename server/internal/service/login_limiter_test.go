package service

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestLoginLimiterKeepsBoundedNumberOfCounters(t *testing.T) {
	limiter := newLoginLimiter()

	for index := range maxLoginBuckets + 100 {
		buckets := []loginBucket{newLoginBucket(accountFailureLimit, strconv.Itoa(index))}
		require.NoError(t, limiter.recordResult(buckets, true, time.Now()))
	}

	require.Equal(t, maxLoginBuckets, limiter.limiters.Len())
}
