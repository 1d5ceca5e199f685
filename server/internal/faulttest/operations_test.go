package faulttest_test

import (
	"maps"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"dayward"
	"dayward/internal/apitest"
)

// operation is an operation in openapi.yaml, with its expectation.
type operation struct {
	*openapi3.Operation
	expectation
	method, path   string
	specParameters openapi3.Parameters
}

// getOperations returns every operation by operationId.
var getOperations = sync.OnceValue(func() map[string]operation {
	operations := map[string]operation{}
	for path, item := range apitest.Must(dayward.LoadOpenAPI()).Paths.Map() {
		for method, described := range item.Operations() {
			operations[described.OperationID] = operation{
				Operation: described, expectation: expectations[described.OperationID],
				method: method, path: path, specParameters: slices.Concat(item.Parameters, described.Parameters),
			}
		}
	}
	return operations
})

// getSuccess returns the operation's one described status other than the default error.
func (o operation) getSuccess() outcome {
	lowestStatus := slices.Min(slices.Collect(maps.Keys(o.Responses.Map())))
	return outcome{status: apitest.Must(strconv.Atoi(lowestStatus))}
}

// getUpload returns the parts of a multipart body, or nil for any other operation.
func (o operation) getUpload() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["multipart/form-data"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["multipart/form-data"].Schema.Value
}

// listFieldPaths returns the path of every parameter and JSON property that the operation accepts.
func (o operation) listFieldPaths() (paths []string) {
	for _, parameter := range o.specParameters {
		if parameter.Value.In != openapi3.ParameterInHeader {
			paths = append(paths, "parameters."+parameter.Value.Name)
		}
	}
	if upload := o.getUpload(); upload != nil {
		return append(paths, listSchemaPaths("body", upload.Properties[upload.Required[0]].Value)...)
	}
	if o.RequestBody != nil {
		return append(paths, listSchemaPaths("body", o.RequestBody.Value.Content["application/json"].Schema.Value)...)
	}
	return paths
}

func listSchemaPaths(path string, schema *openapi3.Schema) []string {
	paths := []string{path}
	for _, subschema := range schema.AllOf {
		paths = append(paths, listSchemaPaths(path, subschema.Value)...)
	}
	for name, property := range schema.Properties {
		paths = append(paths, listSchemaPaths(path+"."+name, property.Value)...)
	}
	if schema.Items != nil {
		paths = append(paths, listSchemaPaths(path+".0", schema.Items.Value)...)
	}
	return paths
}

func TestEveryOperationHasAnExpectation(t *testing.T) {
	assert.ElementsMatch(t, slices.Collect(maps.Keys(getOperations())), slices.Collect(maps.Keys(expectations)))
}

// A field that a request omits would escape the tests of foreign IDs and invalid input.
func TestEveryExpectationSetsEveryField(t *testing.T) {
	for operationID, operation := range getOperations() {
		var paths []string
		for _, field := range parseRequest(operation).listFields() {
			paths = append(paths, field.path)
		}
		assert.Subset(t, paths, operation.listFieldPaths(), operationID)
	}
}
