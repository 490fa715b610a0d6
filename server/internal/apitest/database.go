package apitest

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/testdb"
)

// ConnectDatabase opens a connection that lasts until the test ends, for state that no route exposes.
func (s *Server) ConnectDatabase() *pgx.Conn {
	s.t.Helper()
	connection, err := pgx.Connect(s.t.Context(), s.DatabaseURL)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { testdb.CloseConnection(connection) })
	return connection
}

// ExecuteSQL runs one statement.
func (s *Server) ExecuteSQL(statement string, args ...any) {
	s.t.Helper()
	s.database.PreventReuse()
	_, err := s.ConnectDatabase().Exec(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}

// BeginTransaction runs statement in a new transaction, and leaves that transaction open with its locks.
func (s *Server) BeginTransaction(statement string) pgx.Tx {
	s.t.Helper()
	transaction, err := s.ConnectDatabase().Begin(s.t.Context())
	require.NoError(s.t, err)
	_, err = transaction.Exec(s.t.Context(), statement)
	require.NoError(s.t, err)
	return transaction
}

// QueryColumn returns the values of a query with one column.
func QueryColumn[T any](s *Server, query string, args ...any) []T {
	s.t.Helper()
	rows, err := s.ConnectDatabase().Query(s.t.Context(), query, args...)
	require.NoError(s.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(s.t, err)
	return values
}

// WaitUntilBlocking returns once another connection waits for a lock that transaction holds.
func (s *Server) WaitUntilBlocking(transaction pgx.Tx) {
	s.t.Helper()
	require.Eventually(s.t, func() (isBlocking bool) {
		const query = "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
		return transaction.QueryRow(s.t.Context(), query).Scan(&isBlocking) == nil && isBlocking
	}, time.Minute, 10*time.Millisecond)
}
