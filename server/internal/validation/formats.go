package validation

import (
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// RFC 3339 has only the years 0000 to 9999. These bounds keep a value encodable after a conversion
// to another time zone or the addition of a period.
const (
	minYear = 1000
	maxYear = 8999
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.VisitAsRequest(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"date":      newTimeValidator(time.DateOnly),
		"date-time": newTimeValidator(time.RFC3339),
	}),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err != nil {
			return err
		}
		if year := parsed.Year(); year < minYear || year > maxYear {
			return fmt.Errorf("year %d is outside %d to %d", year, minYear, maxYear)
		}
		return nil
	})
}
