package stream_test

import (
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func isRoomChange(event api.StreamEvent) bool { return event.Entity != nil && *event.Entity == "room" }

func TestStreamRelaysDesktopWrite(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	stream := clinic.SignIn(apitest.Nurse).OpenStream()

	roomID := clinic.InsertRoom("Treatment 1")

	assert.Equal(t, roomID, *stream.WaitForEvent(isRoomChange).ID)
}

func TestStreamClosesWhenDeviceIsRevoked(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	stream := clinic.SignIn(apitest.Nurse).OpenStream()

	clinic.Exec(`UPDATE devices SET status = 'revoked'`)

	assert.Equal(t, websocket.StatusPolicyViolation, stream.WaitForClose())
}

func TestStreamClosesWhenAccessTokenExpires(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	stream := clinic.SignIn(apitest.Nurse).OpenStream()

	clinic.Clock.Advance(16 * time.Minute)
	clinic.InsertRoom("Treatment 1")

	assert.Equal(t, websocket.StatusPolicyViolation, stream.WaitForClose())
}
