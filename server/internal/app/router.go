package app

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"dayward"
	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/ratelimit"
	"dayward/internal/stream"
	"dayward/internal/validation"
)

const maxJSONBodyBytes = 1 << 20

func (s *services) newHTTPHandler(shutdown <-chan struct{}) (http.Handler, error) {
	spec, err := dayward.LoadOpenAPI()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	router := operationRouter{ServeMux: http.NewServeMux(), spec: spec, services: s}

	// The generated code's default handlers would send submitted values and SQL errors to the client.
	writeDecodingError := func(w http.ResponseWriter, r *http.Request, _ error) {
		s.writeError(w, r, apierror.ErrInvalidRequest)
	}
	server := api.NewStrictHandlerWithOptions(s.newOperations(), nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	api.HandlerWithOptions(server, api.StdHTTPServerOptions{BaseRouter: router, ErrorHandlerFunc: writeDecodingError})

	socketHandler := &stream.SocketHandler{Pool: s.pool, Hub: s.hub, Now: s.Now, Shutdown: shutdown}
	router.HandleFunc("GET /visits/stream", socketHandler.ServeHTTP)
	router.ServeMux.HandleFunc("GET /health/live", serveLiveness)
	router.ServeMux.HandleFunc("GET /health/ready", s.serveReadiness)
	router.ServeMux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, apierror.ErrNotFound) })
	return s.setCommonHeaders(ratelimit.WithClientAddress(s.logRequests(router), s.config.TrustedProxies)), nil
}

// operationRouter puts the checks that openapi.yaml declares in front of each operation.
type operationRouter struct {
	*http.ServeMux
	spec     *openapi3.T
	services *services
}

// HandleFunc registers the handler of the operation that pattern ("METHOD /path") names.
// Authentication precedes validation, so an anonymous caller cannot make the server read a body.
func (o operationRouter) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := o.spec.Paths.Value(path)
	operation := pathItem.GetOperation(method)
	route := &routers.Route{Spec: o.spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}

	isPublic := operation.Security != nil && len(*operation.Security) == 0
	isMembershipOptional := operation.Extensions["x-membership-optional"] == true
	bodyLimitBytes, isUpload := operation.Extensions["x-upload-limit-bytes"].(float64)
	if !isUpload {
		bodyLimitBytes = maxJSONBodyBytes
	}

	o.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		if !isPublic {
			principal, err := auth.AuthenticateRequest(r, o.services.pool, o.services.tokens)
			if err == nil && principal.Role == nil && !isMembershipOptional {
				err = auth.ErrMembershipRequired
			}
			if err != nil {
				o.services.writeError(w, r, err)
				return
			}
			r = r.WithContext(auth.WithPrincipal(r.Context(), principal))
		}
		if r.Body != http.NoBody {
			r.Body = http.MaxBytesReader(w, r.Body, int64(bodyLimitBytes))
		}
		if err := validation.ValidateRequest(r, route, isUpload); err != nil {
			o.services.writeError(w, r, err)
			return
		}
		handler(w, r)
	})
}
