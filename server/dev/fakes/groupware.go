package fakes

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"

	"dayward/internal/groupware"
)

// FakeGroupwareClient accepts the accounts in Logins. Each account's subject is its staff ID.
type FakeGroupwareClient struct {
	IsUnavailable atomic.Bool
}

// Authenticate implements groupware.Client.
func (c *FakeGroupwareClient) Authenticate(_ context.Context, staffID, password string) (groupware.Account, error) {
	if c.IsUnavailable.Load() {
		return groupware.Account{}, errors.New("the fake groupware is unavailable")
	}
	for _, account := range Logins.Accounts {
		if strings.EqualFold(account.StaffID, staffID) && password == Logins.Password {
			return groupware.Account{
				Subject: account.StaffID, StaffID: account.StaffID, DisplayName: account.DisplayName,
				Email: account.StaffID + "@clinic.example",
			}, nil
		}
	}
	return groupware.Account{}, groupware.ErrInvalidCredentials
}
