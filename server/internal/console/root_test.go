package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestServerRootLeadsToOverview(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Equal(t, "Overview", office.openPage("/").getText("h1"))
}
