package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"time"

	"dayward/internal/api"
)

// Must returns value, and panics on an error that no test expects, such as a transport failure.
func Must[T any](value T, err error) T {
	MustSucceed(err)
	return value
}

// MustSucceed is Must for a call that returns only an error.
func MustSucceed(err error) {
	if err != nil {
		panic(err)
	}
}

// ParseTime parses an RFC 3339 time.
func ParseTime(value string) time.Time { return Must(time.Parse(time.RFC3339, value)) }

// ParseDate parses a date such as 2027-01-12, for a query parameter.
func ParseDate(value string) api.DateParameter {
	return api.DateParameter{Time: Must(time.Parse(time.DateOnly, value))}
}

// EncodeJPEG returns a black image of the given size in pixels.
func EncodeJPEG(width, height int) []byte {
	var buffer bytes.Buffer
	MustSucceed(jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return buffer.Bytes()
}
