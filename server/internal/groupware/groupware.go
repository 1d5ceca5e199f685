// Package groupware checks staff credentials against the vendor's groupware.
package groupware

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"
)

// requestTimeout is below the app's 15 s timeout, so that the app can name the cause.
const requestTimeout = 10 * time.Second

// ErrInvalidCredentials means that the staff ID is unknown or the password is wrong.
var ErrInvalidCredentials = errors.New("groupware rejected the staff ID or password")

// Account is a staff member as the groupware knows them.
type Account struct {
	Subject     string `json:"subject"`
	StaffID     string `json:"staff_id"`
	DisplayName string `json:"display_name"`
	Email       string `json:"email"`
}

// Client authenticates staff. Any error but ErrInvalidCredentials means the groupware is unavailable.
type Client interface {
	Authenticate(ctx context.Context, staffID, password string) (Account, error)
}

// HTTPClient implements the contract in docs/groupware.md.
type HTTPClient struct {
	URL    string
	APIKey string
}

// Authenticate implements Client.
func (c HTTPClient) Authenticate(ctx context.Context, staffID, password string) (Account, error) {
	body, err := json.Marshal(map[string]string{"staff_id": staffID, "password": password})
	if err != nil {
		return Account{}, fmt.Errorf("encode groupware request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.URL, bytes.NewReader(body))
	if err != nil {
		return Account{}, fmt.Errorf("build groupware request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.APIKey)

	client := http.Client{
		Timeout: requestTimeout,
		// Following a redirect would send the password to another address.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	response, err := client.Do(request)
	if err != nil {
		return Account{}, fmt.Errorf("call groupware: %w", err)
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusUnauthorized {
		return Account{}, ErrInvalidCredentials
	}
	if response.StatusCode != http.StatusOK {
		return Account{}, fmt.Errorf("groupware returned status %d", response.StatusCode)
	}
	var account Account
	if err := json.NewDecoder(response.Body).Decode(&account); err != nil {
		return Account{}, fmt.Errorf("decode groupware response: %w", err)
	}
	if account.Subject == "" || account.StaffID == "" || account.DisplayName == "" {
		return Account{}, errors.New("groupware response lacks subject, staff_id or display_name")
	}
	return account, nil
}
