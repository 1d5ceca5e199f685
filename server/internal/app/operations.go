package app

import (
	"dayward/internal/access"
	"dayward/internal/api"
	"dayward/internal/appointments"
	"dayward/internal/audit"
	"dayward/internal/calendar"
	"dayward/internal/charts"
	"dayward/internal/clinics"
	"dayward/internal/consents"
	"dayward/internal/customers"
	"dayward/internal/mail"
	"dayward/internal/photos"
	"dayward/internal/pins"
	"dayward/internal/schedule"
	"dayward/internal/visits"
)

// The aliases give the embedded fields of operations distinct names.
type (
	accessHandler       = access.Handler
	auditHandler        = audit.Handler
	appointmentsHandler = appointments.Handler
	calendarHandler     = calendar.Handler
	chartsHandler       = charts.Handler
	clinicsHandler      = clinics.Handler
	consentsHandler     = consents.Handler
	customersHandler    = customers.Handler
	pinsHandler         = pins.Handler
	photosHandler       = photos.Handler
	scheduleHandler     = schedule.Handler
	visitsHandler       = visits.Handler
)

// operations implements the generated server interface with one handler per feature package.
type operations struct {
	*accessHandler
	*auditHandler
	*appointmentsHandler
	*calendarHandler
	*chartsHandler
	*clinicsHandler
	*consentsHandler
	*customersHandler
	*pinsHandler
	*photosHandler
	*scheduleHandler
	*visitsHandler
}

func (s *services) newOperations() api.StrictServerInterface {
	mailQueue := mail.Queue{Jobs: s.jobs}
	return operations{
		accessHandler: &access.Handler{
			Pool: s.pool, Now: s.Now, Tokens: s.tokens, Groupware: s.Groupware, DefaultClinicCode: s.config.DefaultClinicCode,
			Mail: mailQueue, RateLimits: access.NewRateLimits(s.Now),
		},
		auditHandler:        &audit.Handler{Pool: s.pool},
		appointmentsHandler: &appointments.Handler{Pool: s.pool, Now: s.Now},
		calendarHandler:     &calendar.Handler{Pool: s.pool},
		chartsHandler:       &charts.Handler{Pool: s.pool, Now: s.Now},
		clinicsHandler:      &clinics.Handler{Pool: s.pool, Now: s.Now, Mail: mailQueue},
		consentsHandler:     &consents.Handler{Pool: s.pool, Objects: s.objects, Now: s.Now},
		customersHandler:    &customers.Handler{Pool: s.pool, Now: s.Now},
		pinsHandler:         pins.NewHandler(s.pool, s.Groupware, s.Now),
		photosHandler:       &photos.Handler{Pool: s.pool, Objects: s.objects, Jobs: s.jobs, Now: s.Now},
		scheduleHandler:     &schedule.Handler{Pool: s.pool, Now: s.Now},
		visitsHandler:       &visits.Handler{Pool: s.pool, Now: s.Now},
	}
}
