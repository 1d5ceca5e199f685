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

func TestParseOmitsStruckTextUnderHundredsOfUnclosedTags(t *testing.T) {
	t.Parallel()

	blocks, err := parseBodyHTML(strings.Repeat("<div>", 600) + "<p>I <s>do not</s> agree.</p>")

	require.NoError(t, err)
	require.Len(t, blocks, 1)
	assert.Equal(t, "I agree.", blocks[0].Text)
}

// The desktop program may store any HTML, and one template that fails to parse would fail the whole list.
func FuzzAnyStoredHTMLParsesToBlocksWithText(f *testing.F) {
	for _, bodyHTML := range []string{
		"", "plain", "<p><b>open", "<ul><li><ul><li>a</ul>b", "<script>a</script><h1></h1>", "<table><td>a<td>b", "&#0;&nbsp;<br>",
		strings.Repeat("<b>", 600) + "a", "<style>p,{a:b}.c{font-weight:</style><p style=':;'><s>a",
	} {
		f.Add(bodyHTML)
	}
	f.Fuzz(func(t *testing.T, bodyHTML string) {
		if !utf8.ValidString(bodyHTML) || strings.ContainsRune(bodyHTML, 0) {
			t.Skip("PostgreSQL rejects this text")
		}

		blocks, err := parseBodyHTML(bodyHTML)

		require.NoError(t, err)
		for _, block := range blocks {
			assert.NotEmpty(t, strings.TrimSpace(block.Text))
		}
	})
}
