package mail

import gomail "github.com/wneessen/go-mail"

// ApplyClientOption changes the sender's client after NewSMTPSender has configured it.
func (s *SMTPSender) ApplyClientOption(option gomail.Option) error { return option(s.client) }
