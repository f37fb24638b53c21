package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"regexp"

	"toran/server/api"
	"toran/server/dev/demo"
	"toran/server/dev/outbox"
	"toran/server/internal/apperror"
	"toran/server/internal/auth"
	"toran/server/internal/server"
)

type testLogin struct {
	Role  string `json:"role"`
	Name  string `json:"name"`
	Phone string `json:"phone"`
}

// listTestLogins returns the demo account's members, and a number without an account.
func listTestLogins() []testLogin {
	var logins []testLogin
	for _, login := range demo.Logins {
		logins = append(logins, testLogin{Role: string(login.Role), Name: login.Name, Phone: login.Phone})
	}
	return append(logins, testLogin{Role: "new", Name: "New user", Phone: "9000000006"})
}

var phonePattern = regexp.MustCompile(`^\d{10}$`)

// addDevRoutes returns the API with the /dev routes in front of it, open to the browser preview's origin.
func addDevRoutes(instance *server.Server, messages *outbox.Outbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", instance.Handler)
	mux.HandleFunc("GET /dev/messages", func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, http.StatusOK, messages.ListMessages())
	})
	mux.HandleFunc("GET /dev/logins", func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, http.StatusOK, listTestLogins())
	})
	mux.HandleFunc("POST /dev/sign-in", func(writer http.ResponseWriter, request *http.Request) {
		signInWithoutCode(instance.Auth, writer, request)
	})
	return allowAnyOrigin(mux)
}

func signInWithoutCode(authService *auth.Service, writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Phone string `json:"phone"`
	}
	if json.NewDecoder(request.Body).Decode(&body) != nil || !phonePattern.MatchString(body.Phone) {
		writeError(writer, apperror.NewInvalidField("phone", "phone must have 10 digits"))
		return
	}
	session, err := authService.StartSession(request.Context(), auth.Address{Phone: &body.Phone}, "Test login")
	if err != nil {
		writeError(writer, apperror.New(api.ErrorCodeInternal, "%v", err))
		return
	}
	writeJSON(writer, http.StatusOK, session)
}

func allowAnyOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "*")
		header.Set("Access-Control-Allow-Headers", request.Header.Get("Access-Control-Request-Headers"))
		header.Set("Access-Control-Max-Age", "7200")
		writer.WriteHeader(http.StatusNoContent)
	})
}

func writeError(writer http.ResponseWriter, appError *apperror.Error) {
	writeJSON(writer, apperror.GetStatus(appError.Code), api.ErrorBody{Error: appError.ToAPI()})
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	if err := json.NewEncoder(writer).Encode(body); err != nil {
		slog.Warn("dev reply was not delivered", "error", err)
	}
}
