package postgres

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dayward/internal/apierror"
)

func FuzzParseCursorSplitsOrRefuses(f *testing.F) {
	for _, cursor := range []string{"2027-01-12T15:42:00.123456Z_17", "2027-01-12T15:42:00Z", "", "_", "infinity_1", "0000-01-01T00:00:00+23:59_a_b"} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		args, err := parseCursor(&cursor, false)

		if err != nil {
			assert.Equal(t, http.StatusUnprocessableEntity, apierror.Classify(err).Status)
			return
		}
		assert.IsType(t, time.Time{}, args["cursor_time"])
		assert.True(t, strings.HasSuffix(cursor, args["cursor_id"].(string)))
	})
}
