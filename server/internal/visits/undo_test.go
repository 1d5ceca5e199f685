package visits_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestUndoOfCheckInRestoresBooked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.moveVisit(f.bookVisit(today), api.VisitStatusWaiting, new(f.InsertRoom("Lounge")))

	restored := f.undoStep(visit)

	assert.Equal(t, api.VisitStatusExpected, restored.Status)
	assert.Nil(t, restored.RoomID)
	assert.Nil(t, restored.CheckedInAt)
	assert.Equal(t, "booked", f.getAppointmentStatus(visit))
}

func TestUndoRestoresRoomOfEachStep(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	loungeID, treatmentRoomID := f.InsertRoom("Lounge"), f.InsertRoom("Treatment 1")
	visit := f.moveVisit(f.bookVisit(today), api.VisitStatusWaiting, &loungeID)
	visit = f.moveVisit(visit, api.VisitStatusInProgress, &treatmentRoomID)
	visit = f.moveVisit(visit, api.VisitStatusDischarged, nil)

	inProgress := f.undoStep(visit)
	waiting := f.undoStep(*inProgress)

	assert.Equal(t, api.VisitStatusInProgress, inProgress.Status)
	assert.Equal(t, &treatmentRoomID, inProgress.RoomID)
	assert.Equal(t, api.VisitStatusWaiting, waiting.Status)
	assert.Equal(t, &loungeID, waiting.RoomID)
}

func TestUndoDoesNotRestoreArchivedRoom(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.moveVisit(f.bookVisit(today), api.VisitStatusWaiting, new(f.InsertRoom("Lounge")))
	visit = f.moveVisit(visit, api.VisitStatusDischarged, nil)
	f.Exec(`UPDATE rooms SET archived = true`)

	assert.Nil(t, f.undoStep(visit).RoomID)
}

func TestUndoOfDischargeFromWaitingRestoresWaiting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	waiting := f.checkInVisit()

	restored := f.undoStep(f.moveVisit(waiting, api.VisitStatusDischarged, nil))

	assert.Equal(t, api.VisitStatusWaiting, restored.Status)
	assert.Equal(t, waiting.CheckedInAt, restored.CheckedInAt)
}

func TestUndoOfDesktopStepsRestoresInProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.Exec(`UPDATE visits SET status = 'in_progress'`)
	f.Exec(`UPDATE visits SET status = 'discharged'`)

	assert.Equal(t, api.VisitStatusInProgress, f.undoStep(f.getVisit(visit.ID)).Status)
}

func TestUndoOfCheckInFollowsRescheduledAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.Exec(`UPDATE appointments SET status = 'booked', start_at = start_at + interval '1 day'`)

	f.undoStep(visit)

	assert.Equal(t, []api.VisitStatus{"expected"}, f.listStatuses(tomorrow))
}

func TestUndoOfCheckInRemovesVisitOfCancelledAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.setAppointmentStatus(visit, "cancelled")

	assert.Nil(t, f.undoStep(visit))
	assert.Equal(t, "cancelled", f.getAppointmentStatus(visit))
}

func TestUndoOfCheckInDeletesWalkIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.undoStep(f.createWalkIn(f.buildWalkIn()))

	assert.Empty(t, f.getBoard(today).Visits)
}

func TestUndoKeepsWalkInWithProcedureRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.createWalkIn(f.buildWalkIn())
	f.Exec(`INSERT INTO procedure_records (customer_id, visit_id, name, performed_by) VALUES ($1, $2, 'Skin check', $3)`,
		visit.CustomerID, visit.ID, f.GetStaffID(apitest.Nurse))

	apitest.RequireError(t, f.sendUndo(visit), http.StatusUnprocessableEntity, "visit_has_records")
}

// insertSQLByRecordKind holds statements with the parameters customer ID, staff ID and time.
var insertSQLByRecordKind = map[string]string{
	"note": `INSERT INTO chart_notes (customer_id, author_id, body, created_at) VALUES ($1, $2, 'Seen', $3)`,
	"photo": `INSERT INTO photos (customer_id, uploaded_by, kind, object_key, thumb_key, created_at)
		VALUES ($1, $2, 'progress', 'image.jpg', 'thumbnail.jpg', $3)`,
	"consent": `WITH template AS (
		  INSERT INTO consent_templates (clinic_id, title, body_html)
		  SELECT clinic_id, 'Laser', '' FROM customers WHERE id = $1 RETURNING id)
		INSERT INTO consent_documents (customer_id, witness_staff_id, signed_at, template_id, template_version, procedure_name, pdf_key, status)
		SELECT $1, $2, $3, id, 1, 'Laser', 'consent.pdf', 'signed' FROM template`,
}

func TestUndoKeepsWalkInWithRecordSinceCheckIn(t *testing.T) {
	t.Parallel()
	for kind, insertSQL := range insertSQLByRecordKind {
		t.Run(kind, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			visit := f.createWalkIn(f.buildWalkIn())
			f.Exec(insertSQL, visit.CustomerID, f.GetStaffID(apitest.Nurse), visit.CheckedInAt.Add(time.Minute))

			apitest.RequireError(t, f.sendUndo(visit), http.StatusUnprocessableEntity, "visit_has_records")
		})
	}
}

func TestUndoDeletesWalkInWithOnlyEarlierRecords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.createWalkIn(f.buildWalkIn())
	for _, insertSQL := range insertSQLByRecordKind {
		f.Exec(insertSQL, visit.CustomerID, f.GetStaffID(apitest.Nurse), visit.CheckedInAt.Add(-time.Minute))
	}

	assert.Nil(t, f.undoStep(visit))
}

func TestUndoIsRefusedForExpectedVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apitest.RequireError(t, f.sendUndo(f.bookVisit(today)), http.StatusUnprocessableEntity, "nothing_to_undo")
}

func TestUndoIsRefusedOnLaterDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.setClock("2027-01-13T00:01:00-05:00")

	apitest.RequireError(t, f.sendUndo(visit), http.StatusUnprocessableEntity, "undo_wrong_date")
}

func TestUndoIsForbiddenForNurse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.user = f.SignIn(apitest.Nurse)

	apitest.RequireError(t, f.sendUndo(visit), http.StatusForbidden, "forbidden")
}

func TestRepeatedUndoIsStale(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.moveVisit(f.checkInVisit(), api.VisitStatusInProgress, nil)
	f.undoStep(visit)

	apitest.RequireError(t, f.sendUndo(visit), http.StatusConflict, "stale")
}
