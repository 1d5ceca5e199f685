package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	accessTokenLifetime = 15 * time.Minute
	accessAudience      = "access"
	refreshAudience     = "refresh"
)

// Tokens signs and verifies JWTs whose subject is a session ID.
type Tokens struct {
	Secret []byte
	Now    func() time.Time
}

// IssueAccessToken returns a token that expires after accessTokenLifetime.
func (t Tokens) IssueAccessToken(sessionID uuid.UUID) (string, error) {
	return t.signToken(sessionID, accessAudience, jwt.NewNumericDate(t.Now().Add(accessTokenLifetime)))
}

// IssueRefreshToken returns a token without an expiry: the session row decides its validity.
func (t Tokens) IssueRefreshToken(sessionID uuid.UUID) (string, error) {
	return t.signToken(sessionID, refreshAudience, nil)
}

// ParseRefreshToken returns the token's session ID, or ErrSessionEnded.
func (t Tokens) ParseRefreshToken(token string) (uuid.UUID, error) {
	claims, err := t.parseToken(token, jwt.WithAudience(refreshAudience))
	if err != nil {
		return uuid.Nil, ErrSessionEnded
	}
	return uuid.Parse(claims.Subject)
}

func (t Tokens) parseAccessToken(token string) (sessionID uuid.UUID, expiresAt time.Time, err error) {
	claims, err := t.parseToken(token, jwt.WithAudience(accessAudience), jwt.WithExpirationRequired())
	if err != nil {
		return uuid.Nil, time.Time{}, errInvalidToken
	}
	sessionID, err = uuid.Parse(claims.Subject)
	return sessionID, claims.ExpiresAt.Time, err
}

func (t Tokens) signToken(sessionID uuid.UUID, audience string, expiresAt *jwt.NumericDate) (string, error) {
	claims := jwt.RegisteredClaims{Subject: sessionID.String(), Audience: jwt.ClaimStrings{audience}, ExpiresAt: expiresAt}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(t.Secret)
}

func (t Tokens) parseToken(token string, options ...jwt.ParserOption) (jwt.RegisteredClaims, error) {
	var claims jwt.RegisteredClaims
	options = append(options, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithTimeFunc(t.Now))
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return t.Secret, nil }, options...)
	return claims, err
}
