package consents

import (
	"html"
	"strings"

	"github.com/microcosm-cc/bluemonday"

	"dayward/internal/api"
)

var bodyPolicy = bluemonday.NewPolicy().AllowElements("h2", "p", "ul", "li", "strong", "u", "s", "br")

var tagByBlockKind = map[api.ConsentBlockKind]string{
	api.ConsentBlockKindHeading:   "h2",
	api.ConsentBlockKindParagraph: "p",
	api.ConsentBlockKindListItem:  "li",
}

// renderBodyHTML returns the body_html value that parseBodyHTML reads back as blocks.
func renderBodyHTML(blocks []api.ConsentBlock) string {
	var body strings.Builder
	for _, block := range blocks {
		content := renderSpans(readBlockText(block).normalizeWhiteSpace().splitIntoSpans())
		if block.Bold {
			content = wrapInTag("strong", content)
		}
		content = wrapInTag(tagByBlockKind[block.Kind], content)
		if block.Kind == api.ConsentBlockKindListItem {
			content = wrapInTag("ul", content)
		}
		body.WriteString(content)
	}
	// Adjacent list items share one list.
	return bodyPolicy.Sanitize(strings.ReplaceAll(body.String(), "</ul><ul>", ""))
}

func renderSpans(spans []api.ConsentSpan) string {
	var markup strings.Builder
	for _, span := range spans {
		content := strings.ReplaceAll(html.EscapeString(span.Text), "\n", "<br>")
		if span.Bold {
			content = wrapInTag("strong", content)
		}
		if span.Underline {
			content = wrapInTag("u", content)
		}
		if span.Strikethrough {
			content = wrapInTag("s", content)
		}
		markup.WriteString(content)
	}
	return markup.String()
}

func wrapInTag(tag, content string) string {
	return "<" + tag + ">" + content + "</" + tag + ">"
}
