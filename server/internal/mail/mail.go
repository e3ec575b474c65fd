// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"fmt"
	"math"

	gomail "github.com/wneessen/go-mail"

	"sunslate.app/server/internal/config"
)

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// SMTPSender delivers messages to one SMTP server. It is safe for concurrent use.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates settings without connecting.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if settings.Port < 1 || settings.Port > math.MaxUint16 {
		return nil, fmt.Errorf("SMTP_PORT is %d; expected 1 to %d", settings.Port, math.MaxUint16)
	}
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q; expected starttls, tls or none", settings.Security)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send delivers message over a new connection.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
