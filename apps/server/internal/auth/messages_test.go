package auth

import (
	"reflect"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
)

func TestEveryLanguageHasEveryMessage(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)

	for _, language := range document.Components.Schemas["Language"].Value.Enum {
		text := messagesByLanguage[api.Language(language.(string))]

		assert.Equal(t, 1, strings.Count(text.CodeFormat, "%s"), language)
		for field, value := range reflect.ValueOf(text).Fields() {
			assert.NotEmpty(t, value.String(), "%s of %s", field.Name, language)
		}
	}
}
