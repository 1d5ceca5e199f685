package stream

import (
	"context"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/api"
	"dayward/internal/auth"
)

const (
	heartbeatInterval = 20 * time.Second
	writeTimeout      = 10 * time.Second
)

// SocketHandler serves the WebSocket of an authenticated request.
type SocketHandler struct {
	Pool *pgxpool.Pool
	Hub  *Hub
	Now  func() time.Time
	// Shutdown closes every socket; http.Server.Shutdown ignores hijacked connections.
	Shutdown <-chan struct{}
}

func (h *SocketHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	conn, err := websocket.Accept(w, r, nil)
	if err != nil {
		return // Accept has written the response.
	}
	status := h.relayEvents(conn.CloseRead(r.Context()), conn, r.Header.Get("X-Device-Code"))
	_ = conn.Close(status, "") // Fails only if the peer has already disconnected.
}

// relayEvents writes events until the socket must close, and returns the close status.
func (h *SocketHandler) relayEvents(ctx context.Context, conn *websocket.Conn, deviceCode string) websocket.StatusCode {
	principal := auth.GetPrincipal(ctx)
	sub, unsubscribe := h.Hub.subscribe(principal.ClinicID, principal.SessionID)
	defer unsubscribe()
	sub.requestResync()
	heartbeat := time.Tick(heartbeatInterval)

	for {
		var event api.StreamEvent
		select {
		case <-ctx.Done():
			return websocket.StatusNormalClosure
		case <-h.Shutdown:
			return websocket.StatusGoingAway
		case published := <-sub.events:
			event = *published
		case <-heartbeat:
			event.Type = api.StreamEventTypeHeartbeat
		case <-sub.resync:
			// The end of this session may be among the missed events.
			if _, err := auth.LoadPrincipal(ctx, h.Pool, principal.SessionID, deviceCode); err != nil {
				return websocket.StatusPolicyViolation
			}
			event.Type = api.StreamEventTypeResync
		}
		if !h.Now().Before(principal.TokenExpiresAt) {
			return websocket.StatusPolicyViolation
		}
		if err := writeEvent(ctx, conn, event); err != nil {
			return websocket.StatusGoingAway
		}
	}
}

func writeEvent(ctx context.Context, conn *websocket.Conn, event api.StreamEvent) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	return wsjson.Write(ctx, conn, event)
}
