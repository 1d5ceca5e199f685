package app

import (
	"encoding/json"
	"reflect"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
)

// sampleValues describes the content that setSampleValue gives to a value of any type.
type sampleValues struct {
	// leaves holds at most one value of each type. Named string types use the string.
	leaves      []any
	sliceLength int
}

func (s sampleValues) setSampleValue(target reflect.Value) {
	for _, leaf := range s.leaves {
		value := reflect.ValueOf(leaf)
		if value.Type() == target.Type() || (value.Kind() == reflect.String && target.Kind() == reflect.String) {
			target.Set(value.Convert(target.Type()))
			return
		}
	}
	switch target.Kind() {
	case reflect.Pointer:
		target.Set(reflect.New(target.Type().Elem()))
		s.setSampleValue(target.Elem())
	case reflect.Slice:
		target.Set(reflect.MakeSlice(target.Type(), s.sliceLength, s.sliceLength))
		for _, item := range target.Seq2() {
			s.setSampleValue(item)
		}
	case reflect.Struct:
		for field, value := range target.Fields() {
			if field.IsExported() {
				s.setSampleValue(value)
			}
		}
	default: // Keeps the zero value.
	}
}

// listResponseBodyTypes returns the type of every JSON body that the generated client can receive.
func listResponseBodyTypes() map[reflect.Type]bool {
	bodyTypes := map[reflect.Type]bool{}
	for method := range reflect.TypeFor[api.ClientWithResponsesInterface]().Methods() {
		for field := range method.Type.Out(0).Elem().Fields() {
			if strings.HasPrefix(field.Name, "JSON") {
				bodyTypes[field.Type.Elem()] = true
			}
		}
	}
	return bodyTypes
}

func TestResponseEncodingEqualsStandardLibrary(t *testing.T) {
	bodyTypes := listResponseBodyTypes()
	require.Contains(t, bodyTypes, reflect.TypeFor[api.Board]())
	timestamp := time.Date(2027, time.January, 12, 15, 42, 0, 120_034_000, time.UTC)
	populated := sampleValues{sliceLength: 2, leaves: []any{
		"김하나 <a&b> \"\\\n\x01\u2028 😀 \xff\xc3", true, -7, int64(1_799_768_520_120_034), 1e-7, uuid.Max,
		timestamp, pgtype.Date{Time: timestamp, Valid: true}, map[string]string{"title": "required", "end_at": "range"},
	}}

	for name, setValue := range map[string]func(reflect.Value){
		"nil pointers and slices":      func(reflect.Value) {},
		"zero values and empty slices": sampleValues{}.setSampleValue,
		"zero values in slices":        sampleValues{sliceLength: 1}.setSampleValue,
		"populated":                    populated.setSampleValue,
	} {
		for bodyType := range bodyTypes {
			body := reflect.New(bodyType).Elem()
			setValue(body)
			var expected, actual strings.Builder

			require.NoError(t, json.NewEncoder(&expected).Encode(body.Interface()))
			require.NoError(t, jsonCodec{}.MarshalWrite(&actual, body.Interface()))

			assert.Equal(t, expected.String(), actual.String(), "%s: %s", bodyType, name)
		}
	}
}
