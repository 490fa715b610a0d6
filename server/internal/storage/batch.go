package storage

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// inTransactionStatus is PostgreSQL's status of a connection whose transaction is open and has not failed.
const inTransactionStatus = 'T'

// Batch collects statements for RunBatch. GORM builds them and scans their results, and its driver
// sends them, because database/sql can send only one statement at a time.
type Batch struct {
	builder *gorm.DB // in dry-run mode
	queries pgx.Batch
	err     error
}

// RunBatch runs, in one round trip, the statements that queueStatements adds. They run in order, each with
// its own snapshot, and their destinations are set when RunBatch returns. s must be a transaction.
func (s *Store) RunBatch(ctx context.Context, queueStatements func(batch *Batch)) error {
	batch := &Batch{builder: s.db.Session(&gorm.Session{Context: ctx, DryRun: true})}
	queueStatements(batch)
	if batch.err != nil {
		return batch.err
	}
	return s.connection.Raw(func(driverConnection any) error {
		connection := driverConnection.(*stdlib.Conn).Conn()
		// database/sql rolls back when the transaction's context ends. The batch would then commit by itself.
		if status := connection.PgConn().TxStatus(); status != inTransactionStatus {
			return fmt.Errorf("run batch with transaction status=%q: %w", status, sql.ErrTxDone)
		}
		return connection.SendBatch(ctx, &batch.queries).Close()
	})
}

// queueWrite adds a statement of b.builder, and discards any rows that it returns.
func (b *Batch) queueWrite(statement *gorm.DB) *pgx.QueuedQuery {
	b.addError(statement.Error)
	return b.queries.Queue(statement.Statement.SQL.String(), statement.Statement.Vars...)
}

// queueQuery adds a statement of b.builder that ends in Find.
func (b *Batch) queueQuery(query *gorm.DB) {
	b.queueWrite(query).Query(func(rows pgx.Rows) error {
		if err := rows.Err(); err != nil { // The driver panics when asked for the columns of a failed statement.
			return err
		}
		gorm.Scan(batchRows{rows}, query, 0)
		return query.Error
	})
}

func (b *Batch) addError(err error) {
	b.err = errors.Join(b.err, err)
}

// batchRows adapts the driver's rows to gorm.Rows.
type batchRows struct{ pgx.Rows }

func (rows batchRows) Columns() ([]string, error) {
	fields := rows.FieldDescriptions()
	names := make([]string, len(fields))
	for index, field := range fields {
		names[index] = field.Name
	}
	return names, nil
}

// ColumnTypes is needed only to scan into a map.
func (batchRows) ColumnTypes() ([]*sql.ColumnType, error) {
	return nil, errors.ErrUnsupported
}

func (rows batchRows) Close() error {
	rows.Rows.Close()
	return rows.Err()
}
