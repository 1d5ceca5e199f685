package stream

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgxlisten"
)

const reconnectDelay = 500 * time.Millisecond

// change is the payload that the SQL function notify_change sends.
type change struct {
	ClinicID uuid.UUID `json:"clinic_id"`
	Entity   string    `json:"entity"`
	ID       uuid.UUID `json:"id"`
}

// Listener turns PostgreSQL notifications into hub events.
type Listener struct {
	RequestPool *pgxpool.Pool
	// RelayPool loads changed visits. In RequestPool they would wait behind a burst of writes.
	RelayPool *pgxpool.Pool
	Hub       *Hub
	Logger    *slog.Logger

	changes chan change
}

// Listen relays notifications until ctx ends, and reconnects after connection loss.
func (l *Listener) Listen(ctx context.Context) {
	l.changes = make(chan change, maxBatchSize)
	var relay sync.WaitGroup
	defer relay.Wait()
	relay.Go(func() { l.relayChanges(ctx) })

	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, l.RelayPool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				l.Logger.Error("listen for changes", "error", err)
			}
		},
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle("dayward_changes", l)
	_ = listener.Listen(ctx) // Returns only ctx.Err().
}

// HandleNotification implements pgxlisten.Handler.
func (l *Listener) HandleNotification(ctx context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var payload change
	if err := json.Unmarshal([]byte(notification.Payload), &payload); err != nil {
		return fmt.Errorf("decode notification payload: %w", err)
	}
	if payload.Entity == "session" {
		l.Hub.resyncSession(payload.ClinicID, payload.ID)
		return nil
	}
	select {
	case l.changes <- payload:
	case <-ctx.Done():
	}
	return nil
}

// HandleBacklog runs after each connect. LISTEN replays nothing, so every client must refetch.
func (l *Listener) HandleBacklog(context.Context, string, *pgx.Conn) error {
	// Whatever ended the LISTEN connection has probably ended the pools' too.
	l.RequestPool.Reset()
	l.RelayPool.Reset()
	l.Hub.resyncAll()
	return nil
}
