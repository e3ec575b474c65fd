package main

import (
	"context"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/mail"
	"sunslate.app/server/internal/user"
)

// fakeMailer keeps messages in memory instead of delivering them.
type fakeMailer struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// newMailFeature adds GET /dev/mail?to={email}, which lists captured mail, oldest first.
// Without the parameter it lists every message.
func newMailFeature() feature {
	mailer := &fakeMailer{}
	return feature{
		configure: func(_ context.Context, dependencies *app.Dependencies) error {
			dependencies.Mailer = mailer
			return nil
		},
		addControls: func(routes gin.IRouter, _ *app.App) { routes.GET("/mail", mailer.listMessages) },
	}
}

func (m *fakeMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

func (m *fakeMailer) listMessages(c *gin.Context) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	recipient := user.NormalizeEmail(c.Query("to"))
	matches := []gin.H{}
	for _, message := range m.messages {
		if recipient == "" || message.To == recipient {
			matches = append(matches, gin.H{"to": message.To, "subject": message.Subject, "body": message.Body})
		}
	}
	c.JSON(http.StatusOK, matches)
}
