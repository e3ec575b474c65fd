// Package plan defines the Free and Pro plans and enforces their limits.
package plan

import (
	"fmt"
	"time"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
)

// Quota is the number of records of one kind that each plan allows.
type Quota struct {
	// label is the plural that the user reads in a refusal.
	label string
	free  int
	pro   int
}

// The quotas.
var (
	Locations         = Quota{label: "saved locations", free: 3, pro: 50}
	ActiveShoots      = Quota{label: "active shoots", free: 10, pro: 500}
	Categories        = Quota{label: "categories", free: 5, pro: 50}
	AssistantMessages = Quota{label: "assistant messages a day", free: 5, pro: 100}
)

// Resolve returns the plan at the instant now of a user whose Pro ends at proExpiresAt.
func Resolve(proExpiresAt *time.Time, now time.Time) api.Plan {
	if proExpiresAt != nil && proExpiresAt.After(now) {
		return api.PlanPro
	}
	return api.PlanFree
}

// GetLimits returns every limit of a plan.
func GetLimits(plan api.Plan) api.PlanLimits {
	return api.PlanLimits{
		Locations:               Locations.getLimit(plan),
		ActiveShoots:            ActiveShoots.getLimit(plan),
		Categories:              Categories.getLimit(plan),
		AssistantMessagesPerDay: AssistantMessages.getLimit(plan),
	}
}

// NewProRequiredError returns the refusal of a Pro feature. feature completes the sentence
// "Upgrade to Pro to use …".
func NewProRequiredError(feature string) error {
	return apperror.New(apperror.KindForbidden, "pro_required", fmt.Sprintf("Upgrade to Pro to use %s.", feature))
}

func (q Quota) getLimit(plan api.Plan) int {
	if plan == api.PlanPro {
		return q.pro
	}
	return q.free
}

func (q Quota) newLimitError(plan api.Plan) error {
	message := fmt.Sprintf("Free includes %d %s. Pro includes %d.", q.free, q.label, q.pro)
	if plan == api.PlanPro {
		message = fmt.Sprintf("You have reached the Pro limit of %d %s.", q.pro, q.label)
	}
	return apperror.New(apperror.KindForbidden, "plan_limit", message)
}
