package consents

import (
	"errors"
	"regexp"
	"strconv"
	"strings"

	"github.com/microcosm-cc/bluemonday"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"dayward/internal/api"
)

// markupPattern matches a well-formed tag (group 1 is its name), a comment, a declaration or a lone "<".
var markupPattern = regexp.MustCompile(`(?is)</?([a-z][\w:-]*)` +
	`(?:\s+(?:[\w:-]+\s*=\s*(?:"[^"]*"|'[^']*'|[^\s<>"']+)|checked|compact|disabled|hidden|noshade|nowrap|open|readonly|required|selected))*\s*/?>` +
	`|<!--.*?-->|<(?:!doctype|!\[if|!\[endif|\?xml)[^<>]*>|<`)

// flatteningPolicy keeps only those elements that cannot nest, and so removes all formats.
var flatteningPolicy = bluemonday.NewPolicy().AllowElements("p", "br").AddSpaceWhenStrippingTag(true)

var strikethroughPattern = regexp.MustCompile(`(?i)<(s|del|strike)\b|line-through`)

var errUnreadableBody = errors.New("body_html has struck-through text and more than 512 open elements")

// escapeLiteralBrackets escapes each "<" that starts no HTML markup. The HTML parser would
// otherwise read "a<b" or "<initials>" as a tag and drop its text.
func escapeLiteralBrackets(bodyHTML string) string {
	return markupPattern.ReplaceAllStringFunc(bodyHTML, func(markup string) string {
		tagName := strings.ToLower(markupPattern.FindStringSubmatch(markup)[1])
		if markup == "<" || (tagName != "" && !isElementName(tagName)) {
			return "&lt;" + markup[1:]
		}
		return markup
	})
}

// isElementName accepts HTML elements, and Word's namespaced tags such as <o:p>.
func isElementName(tagName string) bool {
	// Package atom also holds attribute names, and <name> is a common blank in a form.
	tagAtom := atom.Lookup([]byte(tagName))
	return strings.Contains(tagName, ":") || (tagAtom != 0 && tagAtom != atom.Name)
}

// parseBodyHTML converts HTML to blocks, keeping all of its visible text. It returns errUnreadableBody
// if struck-through text would lose its format and so read as part of the agreement.
func parseBodyHTML(bodyHTML string) ([]api.ConsentBlock, error) {
	escapedHTML := escapeLiteralBrackets(bodyHTML)
	document, err := html.ParseWithOptions(strings.NewReader(escapedHTML), html.ParseOptionEnableScripting(false))
	if err != nil {
		// The parser refuses more than 512 open elements, which unclosed tags can reach.
		if strikethroughPattern.MatchString(escapedHTML) {
			return nil, errUnreadableBody
		}
		document, err = html.Parse(strings.NewReader(flatteningPolicy.Sanitize(escapedHTML)))
	}
	if err != nil {
		return nil, err
	}
	// A body without any tag is plain text, whose line feeds are significant.
	isPlainText := !strings.Contains(escapedHTML, "<")
	collector := blockCollector{styleSheet: parseStyleSheet(document), blocks: []api.ConsentBlock{}}
	collector.visitNode(document, textStyle{kind: api.ConsentBlockKindParagraph, keepsLineFeeds: isPlainText})
	collector.endBlock()
	return collector.blocks, nil
}

// textStyle is what a node inherits from its ancestors.
type textStyle struct {
	kind           api.ConsentBlockKind
	format         textFormat
	keepsLineFeeds bool
}

type blockCollector struct {
	styleSheet styleSheet
	blocks     []api.ConsentBlock
	// The remaining fields describe the block in progress.
	text         formattedText
	kind         api.ConsentBlockKind
	numberPrefix string
	numberFormat textFormat
}

func (c *blockCollector) visitNode(node *html.Node, style textStyle) {
	if node.Type == html.TextNode {
		c.appendText(node.Data, style)
		return
	}
	style.format = c.styleSheet.computeFormat(node, style.format)
	switch node.DataAtom {
	case atom.Head, atom.Script, atom.Style, atom.Template:
		return
	case atom.Br:
		c.text.appendText("\n", style.format)
	case atom.Img:
		c.appendText(" "+getAttribute(node, "alt")+" ", style)
	case atom.Td, atom.Th:
		if c.kind != "" {
			c.text.appendText(" | ", textFormat{})
		}
	case atom.Sup:
		c.text.appendText("^", style.format) // Keeps 10<sup>3</sup> from reading as 103.
	case atom.Pre:
		style.keepsLineFeeds = true
	case atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6:
		style.kind = api.ConsentBlockKindHeading
	case atom.Li:
		style.kind = api.ConsentBlockKindListItem
	}
	if blockElements[node.DataAtom] {
		c.endBlock()
		defer c.endBlock()
	}
	// The text may refer to an item by its number, so numbered items keep it.
	if node.DataAtom == atom.Li && node.Parent.DataAtom == atom.Ol {
		style.kind = api.ConsentBlockKindParagraph
		c.numberPrefix, c.numberFormat = formatItemNumber(node)+". ", style.format
	}
	for child := range node.ChildNodes() {
		c.visitNode(child, style)
	}
	if node.DataAtom == atom.Li {
		c.endBlock()
		c.numberPrefix = ""
	}
}

func (c *blockCollector) appendText(text string, style textStyle) {
	if !style.keepsLineFeeds {
		text = strings.ReplaceAll(text, "\n", " ")
	}
	if strings.TrimSpace(text) != "" {
		c.kind = style.kind
	}
	c.text.appendText(text, style.format)
}

func (c *blockCollector) endBlock() {
	if c.kind != "" {
		// The number follows its text in weight, so that a wholly bold item is a bold block.
		c.numberFormat.isBold = c.text.isWhollyBold()
		var text formattedText
		text.appendText(c.numberPrefix, c.numberFormat)
		text = append(text, c.text.normalizeWhiteSpace()...)
		c.blocks = append(c.blocks, text.buildBlock(c.kind))
		c.numberPrefix = ""
	}
	c.text, c.kind = formattedText{}, ""
}

// formatItemNumber returns the marker of an item in an <ol>, honouring its start and alphabetic type.
func formatItemNumber(item *html.Node) string {
	number, err := strconv.Atoi(getAttribute(item.Parent, "start"))
	if err != nil {
		number = 1
	}
	for sibling := item.PrevSibling; sibling != nil; sibling = sibling.PrevSibling {
		if sibling.DataAtom == atom.Li {
			number++
		}
	}
	const letterCount = 26
	if listType := getAttribute(item.Parent, "type"); strings.EqualFold(listType, "a") && number >= 1 && number <= letterCount {
		return string(rune(int(listType[0]) + number - 1))
	}
	return strconv.Itoa(number)
}

func getAttribute(node *html.Node, name string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == name {
			return attribute.Val
		}
	}
	return ""
}

var blockElements = map[atom.Atom]bool{
	atom.Address: true, atom.Article: true, atom.Aside: true, atom.Blockquote: true, atom.Caption: true,
	atom.Center: true, atom.Dd: true, atom.Details: true, atom.Div: true, atom.Dl: true, atom.Dt: true,
	atom.Fieldset: true, atom.Figcaption: true, atom.Figure: true, atom.Footer: true, atom.Form: true,
	atom.H1: true, atom.H2: true, atom.H3: true, atom.H4: true, atom.H5: true, atom.H6: true,
	atom.Header: true, atom.Hr: true, atom.Legend: true, atom.Li: true, atom.Main: true, atom.Nav: true,
	atom.Ol: true, atom.Option: true, atom.P: true, atom.Pre: true, atom.Section: true, atom.Summary: true,
	atom.Table: true, atom.Tr: true, atom.Ul: true,
}
