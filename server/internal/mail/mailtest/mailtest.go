// Package mailtest runs an SMTP server on loopback for a test.
package mailtest

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/config"
)

const (
	deliveryTimeout = 20 * time.Second
	maxQueuedCount  = 100
)

// Delivery is a message that the server accepted.
type Delivery struct {
	Recipients []string
	Header     netmail.Header
	Body       string
}

// Server accepts every message, without TLS or authentication.
type Server struct {
	// Settings point a sender at the server.
	Settings config.SMTP
	// Deliveries queues the accepted messages.
	Deliveries chan Delivery
	t          testing.TB
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	deliveries := make(chan Delivery, maxQueuedCount)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{deliveries: deliveries}, nil
	}))
	go func() { _ = server.Serve(listener) }() // Serve ends with an error when the listener closes.

	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "Sunslate <hello@sunslate.test>"}
	return &Server{Settings: settings, Deliveries: deliveries, t: t}
}

// WaitForDelivery returns the next accepted message.
func (s *Server) WaitForDelivery() Delivery {
	s.t.Helper()
	select {
	case delivery := <-s.Deliveries:
		return delivery
	case <-time.After(deliveryTimeout):
		s.t.Fatalf("no mail arrived within %s", deliveryTimeout)
		return Delivery{}
	}
}

type session struct {
	deliveries chan<- Delivery
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Reset()                               { s.recipients = nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.deliveries <- Delivery{Recipients: s.recipients, Header: message.Header, Body: string(body)}
	return nil
}
