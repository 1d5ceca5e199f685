// Package mail delivers messages through River, so that a mail outage delays no request.
package mail

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"dayward/internal/postgres"
)

// QueueName is the River queue for mail. A slow SMTP server cannot occupy the other jobs' workers.
const QueueName = "mail"

const (
	// maxAttempts spans about a day and a half with River's back-off.
	maxAttempts         = 15
	deduplicationPeriod = 10 * time.Minute
)

// Content is the plain text of a message. It must hold no health data.
type Content struct {
	Subject string `json:"subject"`
	Body    string `json:"body"`
	// IsDeduplicated sends this content to a recipient at most once per deduplicationPeriod.
	IsDeduplicated bool `json:"is_deduplicated"`
}

// Message is the job that mails one recipient.
type Message struct {
	To string `json:"to"`
	Content
}

// Kind implements river.JobArgs.
func (Message) Kind() string { return "send_mail" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (m Message) InsertOpts() river.InsertOpts {
	options := river.InsertOpts{Queue: QueueName, MaxAttempts: maxAttempts}
	if m.IsDeduplicated {
		options.UniqueOpts = river.UniqueOpts{ByArgs: true, ByPeriod: deduplicationPeriod}
	}
	return options
}

// Sender delivers a message.
type Sender interface {
	SendMessage(ctx context.Context, message Message) error
}

// Worker passes queued messages to Sender. River retries a failure.
type Worker struct {
	river.WorkerDefaults[Message]
	Sender Sender
}

// Work implements river.Worker.
func (w *Worker) Work(ctx context.Context, job *river.Job[Message]) error {
	return w.Sender.SendMessage(ctx, job.Args)
}

// Queue enqueues mail, which is sent only if the transaction commits. It skips staff without an address.
type Queue struct {
	Jobs *river.Client[pgx.Tx]
}

// EnqueueForStaff mails one staff member.
func (q Queue) EnqueueForStaff(ctx context.Context, tx pgx.Tx, staffID uuid.UUID, content Content) error {
	return q.enqueueMessages(ctx, tx, content, `SELECT email FROM staff WHERE id = $1 AND email <> ''`, staffID)
}

// EnqueueForAdministrators mails each of the clinic's active administrators.
func (q Queue) EnqueueForAdministrators(ctx context.Context, tx pgx.Tx, clinicID uuid.UUID, content Content) error {
	return q.enqueueMessages(ctx, tx, content, `
		SELECT s.email FROM memberships m JOIN staff s ON s.id = m.staff_id
		WHERE m.clinic_id = $1 AND m.role = 'admin' AND m.status = 'active' AND s.email <> ''`, clinicID)
}

func (q Queue) enqueueMessages(ctx context.Context, tx pgx.Tx, content Content, recipientSQL string, id uuid.UUID) error {
	recipients, err := postgres.QueryAll[struct{ Email string }](ctx, tx, recipientSQL, id)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		if _, err := q.Jobs.InsertTx(ctx, tx, Message{To: recipient.Email, Content: content}, nil); err != nil {
			return err
		}
	}
	return nil
}
