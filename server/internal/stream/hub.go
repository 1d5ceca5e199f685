// Package stream relays database changes to each clinic's WebSockets.
package stream

import (
	"sync"

	"github.com/google/uuid"

	"dayward/internal/api"
)

// subscriberBufferSize is how many events a socket may lag before it is told to refetch instead.
const subscriberBufferSize = 256

type subscriber struct {
	sessionID uuid.UUID
	// events holds pointers, which keeps each buffer at 2 kB. All subscribers share an event.
	events chan *api.StreamEvent
	// resync is signalled when the subscriber may have missed events or its session has ended.
	resync chan struct{}
}

func (s *subscriber) requestResync() {
	select {
	case s.resync <- struct{}{}:
	default:
	}
}

// Hub tracks subscribers by clinic. Publishing never blocks. The zero value is ready to use.
type Hub struct {
	mutex       sync.RWMutex
	subscribers map[uuid.UUID]map[*subscriber]struct{}
}

func (h *Hub) subscribe(clinicID, sessionID uuid.UUID) (sub *subscriber, unsubscribe func()) {
	sub = &subscriber{
		sessionID: sessionID,
		events:    make(chan *api.StreamEvent, subscriberBufferSize),
		resync:    make(chan struct{}, 1),
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers == nil {
		h.subscribers = map[uuid.UUID]map[*subscriber]struct{}{}
	}
	if h.subscribers[clinicID] == nil {
		h.subscribers[clinicID] = map[*subscriber]struct{}{}
	}
	h.subscribers[clinicID][sub] = struct{}{}
	return sub, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[clinicID], sub)
	}
}

func (h *Hub) publishEvent(clinicID uuid.UUID, event api.StreamEvent) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for sub := range h.subscribers[clinicID] {
		select {
		case sub.events <- &event:
		default:
			sub.requestResync()
		}
	}
}

func (h *Hub) hasSubscribers(clinicID uuid.UUID) bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return len(h.subscribers[clinicID]) > 0
}

func (h *Hub) resyncClinic(clinicID uuid.UUID) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for sub := range h.subscribers[clinicID] {
		sub.requestResync()
	}
}

func (h *Hub) resyncSession(clinicID, sessionID uuid.UUID) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for sub := range h.subscribers[clinicID] {
		if sub.sessionID == sessionID {
			sub.requestResync()
		}
	}
}

func (h *Hub) resyncAll() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, clinicSubscribers := range h.subscribers {
		for sub := range clinicSubscribers {
			sub.requestResync()
		}
	}
}
