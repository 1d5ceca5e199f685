package stream

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/visits"
)

const (
	maxBatchSize = 4096
	// loadTimeout bounds the time for which one clinic's query can delay the events of the others.
	loadTimeout = 5 * time.Second
)

// relayChanges publishes queued changes until ctx ends. It takes all that have accumulated at once,
// so a burst such as a desktop import costs one query per clinic, not one per row.
func (l *Listener) relayChanges(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-l.changes:
			changesByClinic := map[uuid.UUID][]change{first.ClinicID: {first}}
			for range len(l.changes) {
				next := <-l.changes
				changesByClinic[next.ClinicID] = append(changesByClinic[next.ClinicID], next)
			}
			for clinicID, changes := range changesByClinic {
				l.publishChanges(ctx, clinicID, changes)
			}
		}
	}
}

func (l *Listener) publishChanges(ctx context.Context, clinicID uuid.UUID, changes []change) {
	if !l.Hub.hasSubscribers(clinicID) {
		return
	}
	if len(changes) > subscriberBufferSize {
		l.Hub.resyncClinic(clinicID)
		return
	}
	idsByEntity := map[string][]uuid.UUID{}
	for _, changed := range changes {
		idsByEntity[changed.Entity] = append(idsByEntity[changed.Entity], changed.ID)
		if changed.Entity != "visit" {
			l.Hub.publishEvent(clinicID, api.StreamEvent{Type: api.StreamEventTypeEntityChanged, Entity: &changed.Entity, ID: &changed.ID})
		}
	}
	err := l.publishVisits(ctx, clinicID, visits.ChangedRows{
		VisitIDs: idsByEntity["visit"], AppointmentIDs: idsByEntity["appointment"], CustomerIDs: idsByEntity["customer"],
	})
	if err != nil && ctx.Err() == nil {
		l.Logger.Error("load changed visits", "error", err)
		l.Hub.resyncClinic(clinicID)
	}
}

func (l *Listener) publishVisits(ctx context.Context, clinicID uuid.UUID, rows visits.ChangedRows) error {
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	affectedVisits, err := visits.ListAffected(ctx, l.RelayPool, clinicID, rows)
	if err != nil {
		return err
	}
	isPublished := map[uuid.UUID]bool{}
	for _, visit := range affectedVisits {
		isPublished[visit.ID] = true
		l.Hub.publishEvent(clinicID, api.StreamEvent{Type: api.StreamEventTypeVisitUpdated, ID: &visit.ID, Visit: &visit})
	}
	for _, id := range rows.VisitIDs {
		if !isPublished[id] {
			l.Hub.publishEvent(clinicID, api.StreamEvent{Type: api.StreamEventTypeVisitRemoved, ID: &id})
		}
	}
	return nil
}
