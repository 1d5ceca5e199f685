package fakes

import (
	"context"
	"log/slog"

	"dayward/internal/mail"
)

// LoggingMailSender writes each message to the log in place of sending it.
type LoggingMailSender struct {
	Logger *slog.Logger
}

// SendMessage implements mail.Sender.
func (s LoggingMailSender) SendMessage(ctx context.Context, message mail.Message) error {
	s.Logger.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}
