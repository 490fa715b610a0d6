package console_test

import (
	"testing"

	"tallyroute/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}
