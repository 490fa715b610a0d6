package main

import (
	"testing"

	"tallyroute/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
