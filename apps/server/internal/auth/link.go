package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	_ "embed"
	"encoding/hex"
	"fmt"
	"html/template"
	"net/mail"
	"net/url"
	"strings"
	"time"

	"toran/server/api"
	"toran/server/internal/apperror"
)

const linkLifetime = 15 * time.Minute

var (
	//go:embed link_page.html
	linkPageSource   string
	linkPageTemplate = template.Must(template.New("linkPage").Parse(linkPageSource))
)

// RequestLink sends a new sign-in link to email, which voids the previous one.
func (s *Service) RequestLink(ctx context.Context, email string, language api.Language) error {
	email = strings.ToLower(email)
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return apperror.NewInvalidField("email", "email must be one plain e-mail address")
	}
	token := rand.Text()
	if err := s.saveChallenge(ctx, email, hashLinkToken(token), linkLifetime); err != nil {
		return err
	}

	query := url.Values{"token": {token}, "language": {string(language)}}
	link := strings.TrimSuffix(s.PublicURL, "/") + "/auth/link?" + query.Encode()
	text := messagesByLanguage[language]
	body := text.LinkPrompt + "\n\n" + link + "\n\n" + text.LinkNotice + "\n"
	if err := s.Mailer.SendMail(ctx, email, text.Title, body); err != nil {
		return buildDeliveryError(err)
	}
	return nil
}

// VerifyLink consumes a link's token and starts a session.
func (s *Service) VerifyLink(ctx context.Context, token, deviceName string) (api.Session, error) {
	email, err := s.consumeChallenge(ctx, hashLinkToken(token))
	if err != nil {
		return api.Session{}, err
	}
	if email == "" {
		return api.Session{}, apperror.New(api.ErrorCodeLinkInvalid, "token is unknown, expired or already used")
	}
	return s.StartSession(ctx, Address{Email: &email}, deviceName)
}

// RenderLinkPage returns the page that opens the app. It leaves token unused, because mail scanners fetch links.
func RenderLinkPage(token string, language api.Language) (string, error) {
	var page strings.Builder
	err := linkPageTemplate.Execute(&page, struct {
		messages
		Language api.Language
		Token    string
	}{messagesByLanguage[language], language, token})
	if err != nil {
		return "", fmt.Errorf("render link page: %w", err)
	}
	return page.String(), nil
}

// hashLinkToken needs no salt or work factor: a token has 128 random bits.
func hashLinkToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}
