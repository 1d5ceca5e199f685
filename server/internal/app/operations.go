package app

import (
	"dayward/internal/access"
	"dayward/internal/api"
	"dayward/internal/appointments"
	"dayward/internal/calendar"
	"dayward/internal/clinics"
	"dayward/internal/consents"
	"dayward/internal/customers"
	"dayward/internal/schedule"
	"dayward/internal/stream"
)

// The aliases give the embedded fields of operations distinct names.
type (
	accessHandler       = access.Handler
	appointmentsHandler = appointments.Handler
	calendarHandler     = calendar.Handler
	clinicsHandler      = clinics.Handler
	consentsHandler     = consents.Handler
	customersHandler    = customers.Handler
	scheduleHandler     = schedule.Handler
)

// operations implements the generated server interface with one handler per feature package.
type operations struct {
	*accessHandler
	*appointmentsHandler
	*calendarHandler
	*clinicsHandler
	*consentsHandler
	*customersHandler
	*scheduleHandler
}

func (s *services) newOperations() api.StrictServerInterface {
	return operations{
		accessHandler: &access.Handler{
			Pool: s.pool, Now: s.Now, Tokens: s.tokens, Groupware: s.Groupware, DefaultClinicCode: s.config.DefaultClinicCode,
		},
		appointmentsHandler: &appointments.Handler{Pool: s.pool, Now: s.Now},
		calendarHandler:     &calendar.Handler{Pool: s.pool},
		clinicsHandler:      &clinics.Handler{Pool: s.pool},
		consentsHandler:     &consents.Handler{Pool: s.pool, Objects: s.objects, Now: s.Now},
		customersHandler:    &customers.Handler{Pool: s.pool, Now: s.Now},
		scheduleHandler:     &schedule.Handler{Pool: s.pool, Now: s.Now},
	}
}

func (s *services) newChangeListener() *stream.Listener {
	return &stream.Listener{Pool: s.pool, Hub: s.hub, Logger: s.Logger}
}
