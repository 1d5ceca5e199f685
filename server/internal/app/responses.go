package app

import (
	"net/http"

	"dayward/internal/apierror"
)

func (s *services) setCommonHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		// The app corrects its clock from this header.
		w.Header().Set("Date", s.Now().UTC().Format(http.TimeFormat))
		next.ServeHTTP(w, r)
	})
}

// writeError sends the client-facing form of err, and logs the cause of a server error.
func (s *services) writeError(w http.ResponseWriter, r *http.Request, err error) {
	apiError := apierror.Classify(err)
	if apiError.Status >= http.StatusInternalServerError && r.Context().Err() == nil {
		s.Logger.Error("request failed", "request_id", w.Header().Get(requestIDHeader), "route", r.Pattern, "error", err)
	}
	apiError.WriteResponse(w)
}
