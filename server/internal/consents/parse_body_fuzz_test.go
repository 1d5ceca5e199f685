package consents

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseKeepsTextOfHundredsOfUnclosedTags(t *testing.T) {
	t.Parallel()

	blocks, err := parseBodyHTML(strings.Repeat("<div>", 600) + "<p>I agree.</p><p>I understand.</p>")

	require.NoError(t, err)
	require.Len(t, blocks, 2)
	assert.Equal(t, []string{"I agree.", "I understand."}, []string{blocks[0].Text, blocks[1].Text})
}

func TestParseRejectsStruckTextUnderHundredsOfUnclosedTags(t *testing.T) {
	t.Parallel()
	for name, bodyHTML := range map[string]string{
		"tag":             `<p>I <s>do not</s> agree.</p>`,
		"style attribute": `<p>I <span style="text-decoration:line-through">do not</span> agree.</p>`,
		"style sheet":     `<style>.gone{text-decoration:line-through}</style><p>I <span class=gone>do not</span> agree.</p>`,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseBodyHTML(strings.Repeat("<div>", 600) + bodyHTML)

			assert.ErrorIs(t, err, errUnreadableBody)
		})
	}
}

// The desktop program may store any HTML, and one template that fails to parse would fail the whole list.
func FuzzAnyStoredHTMLParsesToBlocksWithText(f *testing.F) {
	for _, bodyHTML := range []string{
		"", "plain", "<p><b>open", "<ul><li><ul><li>a</ul>b", "<script>a</script><h1></h1>", "<table><td>a<td>b", "&#0;&nbsp;<br>",
		strings.Repeat("<b>", 600) + "a", strings.Repeat("<s>", 600) + "a", "<style>p,{a:b}.c{font-weight:</style><p style=':;'><s>a",
	} {
		f.Add(bodyHTML)
	}
	f.Fuzz(func(t *testing.T, bodyHTML string) {
		if !utf8.ValidString(bodyHTML) || strings.ContainsRune(bodyHTML, 0) {
			t.Skip("PostgreSQL rejects this text")
		}

		template, err := templateRow{BodyHTML: bodyHTML}.parseTemplate()

		require.NoError(t, err)
		for _, block := range template.Blocks {
			assert.NotEmpty(t, strings.TrimSpace(block.Text))
		}
	})
}
