package app

import (
	"encoding/json"
	"io"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// SetJSONCodec is process-wide and not synchronized, so it must precede every server.
func init() { runtime.SetJSONCodec(jsonCodec{}) }

// jsonCodec encodes responses with go-json, in about half the time of encoding/json. Requests keep
// the standard decoder, whose key matching the validation package relies on.
type jsonCodec struct{ runtime.StdJSONCodec }

// MarshalWrite implements runtime.StreamingJSONCodec.
func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return gojson.NewEncoder(w).Encode(value)
}

// UnmarshalRead implements runtime.StreamingJSONCodec.
func (jsonCodec) UnmarshalRead(r io.Reader, value any) error {
	return json.NewDecoder(r).Decode(value)
}
