package main

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/testdb"
)

func TestServeAnswersUntilItsContextEnds(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.CreateDatabase(t))
	t.Setenv("LISTEN_ADDRESS", "127.0.0.1:0")
	t.Setenv("LOG_LEVEL", "info")
	logReader, logWriter, err := os.Pipe()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logReader.Close()) })
	ctx, stopServer := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- errors.Join(runCommand(ctx, "", logWriter, "serve"), logWriter.Close()) }()
	var logRecord struct{ Address string }
	for decoder := json.NewDecoder(logReader); logRecord.Address == ""; {
		require.NoError(t, decoder.Decode(&logRecord))
	}

	response, err := http.Get("http://" + logRecord.Address + "/healthz")
	stopServer()

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.NoError(t, <-serveErrors)
}
