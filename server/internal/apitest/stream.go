package apitest

import (
	"context"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
)

const eventTimeout = 10 * time.Second

// Stream is an open WebSocket of live events.
type Stream struct {
	conn   *websocket.Conn
	server *Server
}

// OpenStream connects, and returns once every later change will reach the socket.
func (u *User) OpenStream() *Stream {
	t := u.server.t
	t.Helper()
	require.Eventually(t, func() bool {
		return QueryValue[bool](u.server, `
			SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query = 'listen "dayward_changes"')`)
	}, eventTimeout, 5*time.Millisecond)

	conn, _, err := websocket.Dial(t.Context(), u.server.URL+"/visits/stream", &websocket.DialOptions{HTTPHeader: u.Header})
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.CloseNow() })
	stream := &Stream{conn: conn, server: u.server}
	stream.WaitForEvent(func(event api.StreamEvent) bool { return event.Type == api.StreamEventTypeResync })
	return stream
}

// WaitForEvent skips events until one matches, and returns it.
func (s *Stream) WaitForEvent(matches func(api.StreamEvent) bool) api.StreamEvent {
	s.server.t.Helper()
	event, err := s.ReadUntilEvent(matches)
	require.NoError(s.server.t, err)
	return event
}

// WaitForClose skips events until the server closes the socket, and returns the close status.
func (s *Stream) WaitForClose() websocket.StatusCode {
	_, err := s.ReadUntilEvent(func(api.StreamEvent) bool { return false })
	return websocket.CloseStatus(err)
}

// ReadUntilEvent is WaitForEvent, but returns a close or a timeout as its error.
func (s *Stream) ReadUntilEvent(matches func(api.StreamEvent) bool) (api.StreamEvent, error) {
	ctx, cancel := context.WithTimeout(s.server.t.Context(), eventTimeout)
	defer cancel()
	for {
		var event api.StreamEvent
		if err := wsjson.Read(ctx, s.conn, &event); err != nil || matches(event) {
			return event, err
		}
	}
}
