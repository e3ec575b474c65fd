package config

// SMTP holds the settings of the outgoing mail server. An empty Host disables mail.
type SMTP struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Security is "starttls", "tls" or "none".
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	From     string `env:"SMTP_FROM"`
}
