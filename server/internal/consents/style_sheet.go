package consents

import (
	"regexp"
	"slices"
	"strings"

	"github.com/andybalholm/cascadia"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var (
	cssCommentPattern = regexp.MustCompile(`(?s)/\*.*?\*/|<!--|-->`)
	// cssRulePattern matches a selector list (group 1) and its declarations (group 2).
	cssRulePattern    = regexp.MustCompile(`([^{};]+)\{([^{}]*)\}`)
	boldWeightPattern = regexp.MustCompile(`bold|[6-9]00`)
)

// defaultDeclarations are those of a browser's own style sheet.
var defaultDeclarations = map[atom.Atom]string{
	atom.B: "font-weight:bold", atom.Strong: "font-weight:bold",
	atom.Em: "font-style:italic", atom.I: "font-style:italic",
	atom.Ins: "text-decoration:underline", atom.U: "text-decoration:underline",
	atom.Del: "text-decoration:line-through", atom.S: "text-decoration:line-through", atom.Strike: "text-decoration:line-through",
}

type styleRule struct {
	selector     cascadia.Sel
	declarations string
}

// styleSheet holds rules in ascending order of precedence.
type styleSheet []styleRule

// parseStyleSheet reads the document's <style> elements. As a browser does, it skips a rule with an invalid selector.
func parseStyleSheet(document *html.Node) styleSheet {
	var rules styleSheet
	for node := range document.Descendants() {
		if node.Type != html.TextNode || node.Parent.DataAtom != atom.Style {
			continue
		}
		for _, match := range cssRulePattern.FindAllStringSubmatch(cssCommentPattern.ReplaceAllString(node.Data, ""), -1) {
			selectors, err := cascadia.ParseGroupWithPseudoElements(match[1])
			if err != nil {
				continue
			}
			for _, selector := range selectors {
				if selector.PseudoElement() == "" {
					rules = append(rules, styleRule{selector: selector, declarations: match[2]})
				}
			}
		}
	}
	slices.SortStableFunc(rules, func(left, right styleRule) int {
		leftSpecificity, rightSpecificity := left.selector.Specificity(), right.selector.Specificity()
		return slices.Compare(leftSpecificity[:], rightSpecificity[:])
	})
	return rules
}

// computeFormat returns the format of node's text. As in CSS, an element cannot remove an ancestor's
// text decoration. Italic text is underlined, because the app's fonts have no italic face.
func (s styleSheet) computeFormat(node *html.Node, inherited textFormat) textFormat {
	declarations := defaultDeclarations[node.DataAtom]
	for _, rule := range s {
		if rule.selector.Match(node) {
			declarations += ";" + rule.declarations
		}
	}
	declarations += ";" + getAttribute(node, "style")

	format := inherited
	var decoration, fontStyle string
	for declaration := range strings.SplitSeq(strings.ToLower(declarations), ";") {
		switch property, value, _ := strings.Cut(declaration, ":"); strings.TrimSpace(property) {
		case "font-weight":
			format.isBold = boldWeightPattern.MatchString(value)
		case "font-style":
			fontStyle = value
		case "text-decoration", "text-decoration-line":
			decoration = value
		}
	}
	format.isUnderlined = inherited.isUnderlined || strings.Contains(decoration, "underline") || strings.Contains(fontStyle, "italic")
	format.isStruckThrough = inherited.isStruckThrough || strings.Contains(decoration, "line-through")
	return format
}
