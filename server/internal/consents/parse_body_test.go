package consents

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
)

func TestParseBodyHTMLKeepsAllText(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		bodyHTML      string
		expectedTexts []string
	}{
		"text outside a block":  {`Before<p>Inside</p>After`, []string{"Before", "Inside", "After"}},
		"inline elements":       {`<p>Do <i>not</i> <font color="red">dri</font>ve</p>`, []string{"Do not drive"}},
		"table cells":           {`<table><tr><td>3</td><td>4</td></tr><tr><td>5</td></tr></table>`, []string{"3 | 4", "5"}},
		"unescaped bracket":     {`<p>If a<b and c>d, or x < 5, stop</p>`, []string{"If a<b and c>d, or x < 5, stop"}},
		"unknown tag":           {`<p>Sign <initials> here</p>`, []string{"Sign <initials> here"}},
		"attribute name as tag": {`<p>I, <Name>, agree</p>`, []string{"I, <Name>, agree"}},
		"entities":              {`<p>A&nbsp;&amp; B &lt;b&gt;</p>`, []string{"A & B <b>"}},
		"line break":            {"<p>One\ntwo<br/>three</p>", []string{"One two\nthree"}},
		"plain text":            {"One\r\nTwo", []string{"One\nTwo"}},
		"nested list":           {`<ul><li>A<ul><li>B</li></ul>C</li></ul>`, []string{"A", "B", "C"}},
		"numbered list":         {`<ol start="3"><li><p>A</p></li><li>B</li></ol>`, []string{"3. A", "4. B"}},
		"lettered list":         {`<ol type="a"><li>One</li><li>Two</li></ol>`, []string{"a. One", "b. Two"}},
		"numbered superscript":  {`<ol><li><sup>a</sup></li></ol>`, []string{"1. ^a"}},
		"superscript":           {`<p>10<sup>3</sup></p>`, []string{"10^3"}},
		"image description":     {`<p><img src="x.png" alt="Face map"></p>`, []string{"Face map"}},
		"Word markup":           {`<!--[if gte mso 9]><xml></xml><![endif]--><p class=MsoNormal>Text<o:p></o:p></p>`, []string{"Text"}},
		"scripts and style":     {`<style>p{}</style><p>Text</p><script>alert(1)</script>`, []string{"Text"}},
		"unclosed tag at end":   {`<p>Dose <b`, []string{"Dose <b"}},
		"unclosed comment text": {`<p>A <!-- B</p>`, []string{"A <!-- B"}},
	} {
		t.Run(name, func(t *testing.T) {
			blocks, err := parseBodyHTML(testCase.bodyHTML)

			require.NoError(t, err)
			var texts []string
			for _, block := range blocks {
				texts = append(texts, block.Text)
			}
			assert.Equal(t, testCase.expectedTexts, texts)
		})
	}
}

func TestParseBodyHTMLKeepsFormats(t *testing.T) {
	t.Parallel()
	const struckNot = `<p>Do <s>not</s> drive</p>`
	for name, testCase := range map[string]struct{ bodyHTML, expectedHTML string }{
		"s":                  {struckNot, struckNot},
		"del":                {`Do <del datetime="2027-01-04">not</del> drive`, struckNot},
		"strike":             {`Do <STRIKE>not</STRIKE> drive`, struckNot},
		"style attribute":    {`Do <span style="color:red; TEXT-DECORATION: Line-Through">not</span> drive`, struckNot},
		"longhand property":  {`Do <span style="text-decoration-line:line-through">not</span> drive`, struckNot},
		"style sheet":        {`<style><!-- /* Word */ p.a, span.gone {text-decoration:line-through} --></style>Do <span class=gone>not</span> drive`, struckNot},
		"more specific rule": {`<style>.gone{text-decoration:line-through} span{text-decoration:none}</style><span>Do </span><span class=gone>not</span> drive`, struckNot},
		"overridden tag":     {`<s style="text-decoration:none">Drive</s>`, `<p>Drive</p>`},
		"struck ancestor":    {`<del><p style="text-decoration:none">A</p><ol><li>B</li></ol></del>`, `<p><s>A</s></p><p><s>1. B</s></p>`},
		"partly struck item": {`<ol><li><s>Old</s> new</li></ol>`, `<p>1. <s>Old</s> new</p>`},
		"bold item":          {`<ol><li><b>New</b></li></ol>`, `<p><strong>1. New</strong></p>`},
		"pseudo-element":     {`<style>p::after,p.x{text-decoration:line-through}</style><p class=x>A</p><p>B</p>`, `<p><s>A</s></p><p>B</p>`},
		"partly bold":        {`Do <b>not</b> drive`, `<p>Do <strong>not</strong> drive</p>`},
		"wholly bold":        {`<b>Do</b> <span style="font-weight:700">not</span>`, `<p><strong>Do not</strong></p>`},
		"bold reset":         {`<b>Do <span style="font-weight:normal">not</span></b>`, `<p><strong>Do </strong>not</p>`},
		"emphasis":           {`<em>Do</em> not <u>drive</u>`, `<p><u>Do</u> not <u>drive</u></p>`},
		"nested formats":     {`Do <s><b>not</b></s>`, `<p>Do <s><strong>not</strong></s></p>`},
		"white space":        {"<p> Do \n<s> not</s>  drive <s> </s></p>", struckNot},
	} {
		t.Run(name, func(t *testing.T) {
			blocks, err := parseBodyHTML(testCase.bodyHTML)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedHTML, renderBodyHTML(blocks))
		})
	}
}

func TestRenderBodyHTMLWritesOnlyTheSubset(t *testing.T) {
	t.Parallel()

	bodyHTML := renderBodyHTML([]api.ConsentBlock{
		{Kind: api.ConsentBlockKindHeading, Text: "<script>&"},
		{Kind: api.ConsentBlockKindListItem, Text: "A", Bold: true},
		{Kind: api.ConsentBlockKindListItem, Text: "B\nC"},
	})

	assert.Equal(t, `<h2>&lt;script&gt;&amp;</h2><ul><li><strong>A</strong></li><li>B<br>C</li></ul>`, bodyHTML)
}

func FuzzBlockTextSurvivesRenderAndParse(f *testing.F) {
	for _, text := range []string{"a<b", "<p>&amp;</p>", "One\n\nTwo", "김하윤 'Żak' \"x\"", "</ul><ul>"} {
		f.Add(text, true)
	}
	f.Fuzz(func(t *testing.T, text string, isBold bool) {
		if normalizeLines(text) == "" || !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			t.Skip("the API rejects this text")
		}
		expected := []api.ConsentBlock{{Kind: api.ConsentBlockKindListItem, Text: normalizeLines(text), Bold: isBold}}

		blocks, err := parseBodyHTML(renderBodyHTML(expected))

		require.NoError(t, err)
		assert.Equal(t, expected, blocks)
	})
}
