package consents

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"dayward/internal/api"
)

var placeholderPattern = regexp.MustCompile(`(?i)\[\s*(customer\s+name|procedure)\s*\]`)

// placeholderValues substitutes in one pass, so a value that looks like a placeholder stays literal.
type placeholderValues struct {
	customerName  string
	procedureName string
}

func (v placeholderValues) getValue(placeholder string) string {
	if strings.Contains(strings.ToLower(placeholder), "procedure") {
		return v.procedureName
	}
	return v.customerName
}

func (v placeholderValues) fillText(text string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, v.getValue)
}

// fillBlock gives each value the format of the first character inside its placeholder's brackets.
func (v placeholderValues) fillBlock(block api.ConsentBlock) api.ConsentBlock {
	if len(block.Spans) == 0 {
		block.Text = v.fillText(block.Text)
		return block
	}
	source := readBlockText(block)
	text := source.String()
	var filled formattedText
	copiedRuneCount := 0
	for _, match := range placeholderPattern.FindAllStringIndex(text, -1) {
		placeholder := text[match[0]:match[1]]
		start := utf8.RuneCountInString(text[:match[0]])
		filled = append(filled, source[copiedRuneCount:start]...)
		filled.appendText(v.getValue(placeholder), source[start+1].format)
		copiedRuneCount = start + utf8.RuneCountInString(placeholder)
	}
	filled = append(filled, source[copiedRuneCount:]...)
	block.Text, block.Spans = filled.String(), filled.splitIntoSpans()
	return block
}
