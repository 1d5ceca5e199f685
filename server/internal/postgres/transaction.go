package postgres

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/apierror"
)

const (
	maxTransactionAttempts = 8
	maxRetryDelay          = 100 * time.Millisecond
)

// Actor is the origin that the audit log records for a transaction's writes.
type Actor struct {
	source   string
	staffID  uuid.UUID
	deviceID uuid.UUID
}

// Actors for background jobs and vendor commands.
var (
	JobActor = Actor{source: "job"}
	CLIActor = Actor{source: "cli"}
)

// NewAppActor returns the actor of an API request. An unknown ID is uuid.Nil.
func NewAppActor(staffID, deviceID uuid.UUID) Actor {
	return Actor{source: "app", staffID: staffID, deviceID: deviceID}
}

// buildBeginQuery starts and configures the transaction in one round trip. It interpolates only
// constants and UUIDs. lock_timeout is below deadlock_timeout, so in a deadlock with the desktop
// program our transaction aborts and the desktop program's succeeds.
func (a Actor) buildBeginQuery() string {
	query := fmt.Sprintf("BEGIN; SET LOCAL lock_timeout = '500ms'; SET LOCAL dayward.source = '%s'", a.source)
	if a.staffID != uuid.Nil {
		query += fmt.Sprintf("; SET LOCAL dayward.staff_id = '%s'", a.staffID)
	}
	if a.deviceID != uuid.Nil {
		query += fmt.Sprintf("; SET LOCAL dayward.device_id = '%s'", a.deviceID)
	}
	return query
}

// Transact runs body in a transaction attributed to actor. It retries after a lock timeout or
// deadlock, so body must have no effect outside the transaction.
func Transact(ctx context.Context, pool *pgxpool.Pool, actor Actor, body func(pgx.Tx) error) error {
	options := pgx.TxOptions{BeginQuery: actor.buildBeginQuery()}
	for range maxTransactionAttempts {
		if err := pgx.BeginTxFunc(ctx, pool, options, body); !isLockFailure(err) {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(rand.N(maxRetryDelay)):
		}
	}
	return apierror.ErrBusy
}

// TransactValue is Transact for a body that returns a value.
func TransactValue[T any](ctx context.Context, pool *pgxpool.Pool, actor Actor, body func(pgx.Tx) (T, error)) (T, error) {
	var value T
	err := Transact(ctx, pool, actor, func(tx pgx.Tx) (err error) {
		value, err = body(tx)
		return err
	})
	return value, err
}

func isLockFailure(err error) bool {
	const lockNotAvailable, deadlockDetected = "55P03", "40P01"
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == lockNotAvailable || pgError.Code == deadlockDetected)
}
