// Package fakes holds the test logins and the fake services that development and tests use.
package fakes

import (
	_ "embed"
	"encoding/json"
)

// Account is a groupware account. Role is its role in the demo clinic, or empty without a membership.
type Account struct {
	StaffID     string `json:"staff_id"`
	DisplayName string `json:"display_name"`
	Role        string `json:"role"`
}

// Device is a registered device's credentials.
type Device struct {
	Code   string `json:"code"`
	Secret string `json:"secret"`
}

// LoginFile is the content of logins.json, which the app's dev/ directory also imports.
type LoginFile struct {
	Password string            `json:"password"`
	PIN      string            `json:"pin"`
	Accounts []Account         `json:"accounts"`
	Devices  map[string]Device `json:"devices"`
}

//go:embed logins.json
var loginsJSON []byte

// Logins are the test logins.
var Logins = mustParseLogins()

func mustParseLogins() (logins LoginFile) {
	if err := json.Unmarshal(loginsJSON, &logins); err != nil {
		panic(err)
	}
	return logins
}
