package auth

import (
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
)

// Claims is the content of a token. It has no expiry of its own: the session row decides.
type Claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sessionId"`
	// AccountID is uuid.Nil for a user without a membership. It is in the token and not in the session,
	// so that a request sent before an account switch cannot reach the other account.
	AccountID uuid.UUID `json:"accountId"`
}

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))

// ParseToken checks the signature of token and returns its claims.
func (s *Service) ParseToken(token string) (Claims, error) {
	var claims Claims
	_, err := tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.SessionSecret, nil })
	if err != nil {
		return Claims{}, apperror.New(api.ErrorCodeUnauthenticated, "the bearer token is missing or invalid")
	}
	return claims, nil
}

func (s *Service) signToken(claims Claims) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SessionSecret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}
