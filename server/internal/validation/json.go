package validation

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"dayward"
	"dayward/internal/apierror"
)

var (
	snakeCasePattern = regexp.MustCompile(`^[a-z0-9_]+$`)
	errInvalidKey    = apierror.New(http.StatusUnprocessableEntity, "invalid_request", "a JSON key is not in snake_case")
)

// DecodePart checks an upload's JSON part against the schema with schemaName, and decodes it.
func DecodePart[T any](partName, schemaName string, content []byte) (value T, err error) {
	spec, err := dayward.LoadOpenAPI()
	if err != nil {
		return value, err
	}
	if content, err = normalizeJSON(content, spec.Components.Schemas[schemaName].Value, partName); err != nil {
		return value, err
	}
	if json.Unmarshal(content, &value) != nil {
		return value, newFormatError(partName)
	}
	return value, nil
}

// normalizeJSON validates content and returns the validated value, encoded again. Decoding content
// itself into a struct would merge the objects of a repeated key, of which only the last is validated.
// An error that concerns no single property names rootField.
func normalizeJSON(content []byte, schema *openapi3.Schema, rootField string) ([]byte, error) {
	var object map[string]any
	if json.Unmarshal(content, &object) != nil || object == nil {
		return nil, newFormatError(rootField)
	}
	if _, err := normalizeValue(object, nil); err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(object, schemaOptions...); err != nil {
		return nil, convertValidationError(err, rootField)
	}
	return json.Marshal(object)
}

// normalizeValue rejects NUL, which PostgreSQL cannot store, and keys that are not snake_case, which
// the schema would ignore and encoding/json would match regardless of case. It empties blank strings,
// because the pattern \S accepts spaces outside ASCII. It changes objects and arrays in place.
func normalizeValue(value any, path []string) (_ any, err error) {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return nil, newFormatError(strings.Join(path, "."))
		}
		if strings.TrimSpace(value) == "" {
			return "", nil
		}
	case []any:
		for index, item := range value {
			if value[index], err = normalizeValue(item, append(path, strconv.Itoa(index))); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, property := range value {
			if !snakeCasePattern.MatchString(key) {
				return nil, errInvalidKey
			}
			if value[key], err = normalizeValue(property, append(path, key)); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}
