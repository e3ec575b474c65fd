package assistant

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/answer"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/assistant/wording"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/timezone"
)

const (
	maxReportedShootCount  = 3
	maxConcurrentForecasts = 8
)

// composeReply parses, answers and words message. The reply has no usage yet.
func (s *Service) composeReply(ctx context.Context, userID uuid.UUID, message api.AssistantMessage, previous *question.Question) (parsed question.Question, reply api.AssistantReply, err error) {
	currentForecast, err := s.Forecasts.GetShortRangeForecast(ctx, geo.Point{Lat: message.Lat, Lon: message.Lon}.Cell())
	if err != nil {
		return parsed, reply, err
	}
	owner, err := s.loadAccount(ctx, userID, message, currentForecast.Timezone)
	if err != nil {
		return parsed, reply, err
	}
	questionContext, err := owner.buildContext(s.Clock.Now(), previous)
	if err != nil {
		return parsed, reply, err
	}

	parsed = question.Parse(message.Text, questionContext)
	input, err := s.loadInput(ctx, owner, parsed)
	if err != nil {
		return parsed, reply, err
	}
	style := wording.Style{Units: owner.units, Is24Hour: optional.GetOr(message.Is24Hour, false)}
	return parsed, buildReply(input, style, currentForecast.Attributions), nil
}

// getShootType returns the shoot type to score for, or nil for the user's own.
func getShootType(parsed question.Question) *api.ShootType {
	if parsed.Intent == question.NightSky || parsed.Mentions(question.SubjectStars, question.SubjectMilkyWay) {
		return new(api.ShootTypeAstro)
	}
	if parsed.ShootType == "" {
		return nil
	}
	return new(api.ShootType(parsed.ShootType))
}

// loadInput fetches the forecast of every place and shoot that parsed is about.
func (s *Service) loadInput(ctx context.Context, owner account, parsed question.Question) (answer.Input, error) {
	places, shoots := owner.selectPlaces(parsed), answer.SelectShoots(parsed, owner.shoots)
	input := answer.Input{
		Question:   parsed,
		Sites:      make([]answer.Site, len(places)),
		Shoots:     make([]answer.Shoot, min(len(shoots), maxReportedShootCount)),
		ShootCount: len(shoots),
	}

	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentForecasts)
	for index, place := range places {
		group.Go(func() (err error) {
			input.Sites[index], err = s.loadSite(ctx, place, owner.selectProfile(getShootType(parsed)), index == 0)
			return err
		})
	}
	for index, shoot := range shoots[:len(input.Shoots)] {
		group.Go(func() error {
			site, err := s.loadSite(ctx, shoot.Location, owner.selectProfile(shoot.ShootType), false)
			input.Shoots[index] = answer.Shoot{Shoot: shoot, Site: site, IsOwn: shoot.OwnerID == owner.userID}
			return err
		})
	}
	return input, group.Wait()
}

// loadSite fetches the long range only when asked to, because it costs providers far more.
func (s *Service) loadSite(ctx context.Context, place api.Place, profile scoring.Profile, withLongRange bool) (answer.Site, error) {
	zone, err := timezone.Load(place.Timezone)
	if err != nil {
		return answer.Site{}, err
	}
	getForecast := s.Forecasts.GetShortRangeForecast
	if withLongRange {
		getForecast = s.Forecasts.GetForecast
	}
	forecast, err := getForecast(ctx, getPoint(place).Cell())
	if err != nil {
		return answer.Site{}, err
	}
	scorer := scoring.Scorer{Point: getPoint(place), Zone: zone, Forecast: forecast.Hours, Profile: profile, Now: s.Clock.Now()}
	return answer.Site{Scorer: scorer, Place: place, FetchedAt: forecast.FetchedAt}, nil
}

func buildReply(input answer.Input, style wording.Style, attributions []provider.Attribution) api.AssistantReply {
	result := answer.Compute(input)
	reply := api.AssistantReply{
		Text:         wording.Write(result, style),
		Intent:       api.AssistantIntent(input.Question.Intent),
		Suggestions:  wording.SuggestQuestions(result),
		Windows:      []api.AssistantWindow{},
		Shoots:       []api.AssistantShoot{},
		Attributions: []api.Attribution{},
	}
	shootType := getShootType(input.Question)
	if input.ShootCount == 1 {
		shootType = input.Shoots[0].ShootType
	}
	for _, window := range result.Windows {
		entry := api.AssistantWindow{Place: window.Place, Start: window.Start.UTC(), End: window.End.UTC(), ShootType: shootType}
		if window.Peak.HasScore {
			entry.PeakScore = &window.Peak.Score
		}
		reply.Windows = append(reply.Windows, entry)
	}
	for _, shoot := range input.Shoots {
		reply.Shoots = append(reply.Shoots, api.AssistantShoot{ID: shoot.ID, Title: shoot.Title})
	}
	for _, attribution := range attributions {
		reply.Attributions = append(reply.Attributions, api.Attribution{Text: attribution.Text, URL: api.OmitEmpty(attribution.URL)})
	}
	return reply
}
