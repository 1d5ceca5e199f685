package stream

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
)

func TestFullBufferRequestsResyncInsteadOfBlocking(t *testing.T) {
	t.Parallel()
	hub, clinicID := &Hub{}, uuid.New()
	sub, unsubscribe := hub.subscribe(clinicID, uuid.New())
	defer unsubscribe()

	for range subscriberBufferSize + 1 {
		hub.publishEvent(clinicID, api.StreamEvent{Type: api.StreamEventTypeEntityChanged})
	}

	assert.Len(t, sub.resync, 1)
}
