package consents

import (
	"slices"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"dayward/internal/api"
)

type textFormat struct {
	isBold          bool
	isUnderlined    bool
	isStruckThrough bool
}

type formattedRune struct {
	value  rune
	format textFormat
}

// formattedText has a format per rune, so that an edit can cross the boundaries of spans.
type formattedText []formattedRune

// readBlockText returns the text of block with the formats of its spans. It ignores block.Bold.
func readBlockText(block api.ConsentBlock) formattedText {
	var text formattedText
	if len(block.Spans) == 0 {
		text.appendText(block.Text, textFormat{})
	}
	for _, span := range block.Spans {
		text.appendText(span.Text, textFormat{isBold: span.Bold, isUnderlined: span.Underline, isStruckThrough: span.Strikethrough})
	}
	return text
}

// appendText appends text in NFC.
func (t *formattedText) appendText(text string, format textFormat) {
	for _, value := range norm.NFC.String(text) {
		*t = append(*t, formattedRune{value: value, format: format})
	}
}

func (t formattedText) String() string {
	values := make([]rune, len(t))
	for index, character := range t {
		values[index] = character.value
	}
	return string(values)
}

// normalizeWhiteSpace trims t, and replaces each run of white space with its line feeds, or else with one space.
func (t formattedText) normalizeWhiteSpace() formattedText {
	var normalized, separator formattedText
	for _, character := range t {
		switch {
		case character.value == '\n':
			if len(separator) == 1 && separator[0].value == ' ' {
				separator = nil
			}
			separator = append(separator, character)
		case unicode.IsSpace(character.value):
			if len(separator) == 0 {
				separator = append(separator, formattedRune{value: ' ', format: character.format})
			}
		default:
			if len(normalized) > 0 {
				normalized = append(normalized, separator...)
			}
			normalized = append(normalized, character)
			separator = separator[:0]
		}
	}
	return normalized
}

func (t formattedText) splitIntoSpans() []api.ConsentSpan {
	var spans []api.ConsentSpan
	start := 0
	for index, character := range t {
		if format := character.format; index+1 == len(t) || t[index+1].format != format {
			spans = append(spans, api.ConsentSpan{
				Text: t[start : index+1].String(), Bold: format.isBold, Underline: format.isUnderlined, Strikethrough: format.isStruckThrough,
			})
			start = index + 1
		}
	}
	return spans
}

// buildBlock returns a block that is bold if all visible text is, and that has spans only for further formats.
func (t formattedText) buildBlock(kind api.ConsentBlockKind) api.ConsentBlock {
	block := api.ConsentBlock{Kind: kind, Text: t.String(), Bold: t.isWhollyBold()}
	text := slices.Clone(t)
	if block.Bold {
		for index := range text {
			text[index].format.isBold = false
		}
	}
	if text.containsVisibleRune(func(format textFormat) bool { return format != textFormat{} }) {
		block.Spans = text.splitIntoSpans()
	}
	return block
}

func (t formattedText) isWhollyBold() bool {
	return !t.containsVisibleRune(func(format textFormat) bool { return !format.isBold })
}

func (t formattedText) containsVisibleRune(matchesFormat func(textFormat) bool) bool {
	return slices.ContainsFunc(t, func(character formattedRune) bool {
		return !unicode.IsSpace(character.value) && matchesFormat(character.format)
	})
}
