package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/apierror"
)

// Querier is a pool, connection or transaction.
type Querier interface {
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// QueryAll scans every row into a T by column name. An empty result is an empty, non-nil slice.
func QueryAll[T any](ctx context.Context, db Querier, sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[T])
}

// QueryOne scans the first row into a T by column name, or returns pgx.ErrNoRows.
func QueryOne[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, pgx.RowToStructByName[T])
}

// InsertOnce makes a create idempotent. insertSQL has ON CONFLICT (id) DO NOTHING and RETURNING.
// If the ID exists, matchSQL selects the row only when its clinic and content equal args;
// otherwise the result is apierror.ErrAlreadyExists.
func InsertOnce[T any](ctx context.Context, tx pgx.Tx, insertSQL, matchSQL string, args pgx.NamedArgs) (T, error) {
	row, err := QueryOne[T](ctx, tx, insertSQL, args)
	if errors.Is(err, pgx.ErrNoRows) {
		row, err = QueryOne[T](ctx, tx, matchSQL, args)
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return row, apierror.ErrAlreadyExists
	}
	return row, err
}

// LockUnmodifiedRow locks the clinic's row with id. It returns pgx.ErrNoRows if there is none,
// and apierror.ErrStale if its updated_at differs from expectedUpdatedAt.
func LockUnmodifiedRow(ctx context.Context, tx pgx.Tx, table string, clinicID, id uuid.UUID, expectedUpdatedAt time.Time) error {
	var updatedAt time.Time
	sql := `SELECT updated_at FROM ` + pgx.Identifier{table}.Sanitize() + ` WHERE clinic_id = $1 AND id = $2 FOR NO KEY UPDATE`
	if err := tx.QueryRow(ctx, sql, clinicID, id).Scan(&updatedAt); err != nil {
		return err
	}
	if !updatedAt.Equal(expectedUpdatedAt) {
		return apierror.ErrStale
	}
	return nil
}
