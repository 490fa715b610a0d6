package main

import (
	"os"
	"runtime/debug"
)

// Together these let garbage reach 6 MB plus a third of the live heap. With Go's default, which is the
// size of the live heap, a burst of phones doubles the peak. A low percentage alone would collect a
// small heap every few requests.
const (
	gcPercent    = 33
	ballastBytes = 18 << 20
)

// ballast counts as live heap. It is never written, so it takes no physical memory.
var ballast []byte //nolint:unused // Only the garbage collector reads it.

// configureGarbageCollector lets the operator's GOGC replace gcPercent.
func configureGarbageCollector() {
	ballast = make([]byte, ballastBytes)
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
}
