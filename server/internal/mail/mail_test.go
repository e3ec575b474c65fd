package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/mail"
	"sunslate.app/server/internal/mail/mailtest"
)

func sendMessage(t *testing.T, settings config.SMTP, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSendDeliversMessage(t *testing.T) {
	server := mailtest.NewServer(t)

	require.NoError(t, sendMessage(t, server.Settings, mail.Message{To: "ana@example.test", Subject: "Hello", Body: "Tromsø"}))

	delivery := server.WaitForDelivery()
	assert.Equal(t, []string{"ana@example.test"}, delivery.Recipients)
	assert.Equal(t, `"Sunslate" <hello@sunslate.test>`, delivery.Header.Get("From"))
	assert.Equal(t, "Hello", delivery.Header.Get("Subject"))
	assert.Contains(t, delivery.Body, "Tromsø")
}

func TestSendRejectsLineBreakInRecipient(t *testing.T) {
	server := mailtest.NewServer(t)

	err := sendMessage(t, server.Settings, mail.Message{To: "ana@example.test\r\nBcc: other@example.test"})

	assert.ErrorContains(t, err, "set recipient")
}

func TestSTARTTLSDoesNotFallBackToPlainText(t *testing.T) {
	server := mailtest.NewServer(t)
	server.Settings.Security = "starttls"

	err := sendMessage(t, server.Settings, mail.Message{To: "ana@example.test"})

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.Deliveries)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for variable, settings := range map[string]config.SMTP{
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 587, Security: "tls"},
		"SMTP_PORT":     {Host: "127.0.0.1", Port: 70_000, Security: "tls", From: "hello@sunslate.test"},
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, Security: "ssl3", From: "hello@sunslate.test"},
	} {
		_, err := mail.NewSMTPSender(settings)
		assert.ErrorContains(t, err, variable)
	}
}
