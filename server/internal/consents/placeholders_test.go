package consents

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
)

func TestFillTextLeavesValuesLiteral(t *testing.T) {
	t.Parallel()
	values := placeholderValues{customerName: "[Procedure] $1", procedureName: "Peel"}

	assert.Equal(t, "[Procedure] $1: Peel", values.fillText("[customer NAME]: [Procedure]"))
}

func TestFillBlockReplacesPlaceholdersThatCrossSpans(t *testing.T) {
	t.Parallel()
	values := placeholderValues{customerName: "김하윤", procedureName: "Peel"}
	blocks, err := parseBodyHTML(`<p>“[<b>Customer name</b>]”, <s>no [Procedure]</s>.</p>`)
	require.NoError(t, err)

	block := values.fillBlock(blocks[0])

	assert.Equal(t, api.ConsentBlock{Kind: api.ConsentBlockKindParagraph, Text: "“김하윤”, no Peel.", Spans: []api.ConsentSpan{
		{Text: "“"}, {Text: "김하윤", Bold: true}, {Text: "”, "}, {Text: "no Peel", Strikethrough: true}, {Text: "."},
	}}, block)
}
