package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"

	"toran/server/api"
	"toran/server/internal/apperror"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	errCodeInvalid = apperror.New(api.ErrorCodeCodeInvalid, "code does not match").WithField("code")
	errCodeExpired = apperror.New(api.ErrorCodeCodeExpired,
		"code has expired, was used, or had %d wrong attempts", maxCodeAttempts).WithField("code")
)

// IsSMSEnabled reports whether the operator has set an SMS gateway.
func (s *Service) IsSMSEnabled() bool {
	return s.SMS != nil
}

// RequestCode sends a new code to phone, which voids the previous one.
func (s *Service) RequestCode(ctx context.Context, phone string, language api.Language) error {
	if !s.IsSMSEnabled() {
		return apperror.New(api.ErrorCodeSmsUnavailable, "this server has no SMS gateway; sign in by e-mail")
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.BcryptCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	if err := s.saveChallenge(ctx, phone, string(codeHash), codeLifetime); err != nil {
		return err
	}
	if err := s.SMS.SendSMS(ctx, phone, fmt.Sprintf(messagesByLanguage[language].CodeFormat, code)); err != nil {
		return buildDeliveryError(err)
	}
	return nil
}

// VerifyCode consumes the code that was sent to phone and starts a session.
func (s *Service) VerifyCode(ctx context.Context, phone, code, deviceName string) (api.Session, error) {
	// Count the attempt before the comparison, so that concurrent guesses cannot pass the limit.
	var codeHash string
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE sign_in_challenges SET attempt_count = attempt_count + 1
		WHERE recipient = ? AND secret_hash IS NOT NULL AND attempt_count < ? AND expires_at > ?
		RETURNING secret_hash`, phone, maxCodeAttempts, s.Clock.Now()).Scan(&codeHash).Error
	if err != nil {
		return api.Session{}, fmt.Errorf("count code attempt: %w", err)
	}
	if codeHash == "" {
		return api.Session{}, errCodeExpired
	}

	err = bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return api.Session{}, errCodeInvalid
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("compare code: %w", err)
	}

	recipient, err := s.consumeChallenge(ctx, codeHash)
	if err != nil {
		return api.Session{}, err
	}
	if recipient == "" {
		return api.Session{}, errCodeExpired
	}
	return s.StartSession(ctx, Address{Phone: &phone}, deviceName)
}
