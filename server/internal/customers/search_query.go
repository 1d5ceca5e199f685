package customers

import (
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"dayward/internal/postgres"
)

const (
	// gramLength is the longest substring that list_name_grams indexes.
	gramLength = 3
	// significantPhoneDigits is how many trailing digits identify a phone with or without its
	// country code or trunk prefix.
	significantPhoneDigits = 9
)

// searchTier is one kind of match, served by one index.
type searchTier struct {
	condition string
	// indexOrder is the btree expression that orders the matches. Without one, the tier takes the
	// first matches that it finds and sorts only those by name.
	indexOrder string
	// needsCustomPlan is true if the best plan depends on how common the searched text is. The other
	// tiers are prepared statements, which spares a planning time longer than their execution.
	needsCustomPlan bool
	// isBtreeLookup is true if the tier costs less than a round trip however many customers match.
	isBtreeLookup bool
}

// buildPrefixTier matches the rows whose expression starts with prefix. Unlike LIKE, a range can use
// the btree in a generic plan. U+10FFFF is the highest code point.
func buildPrefixTier(expression, prefix string) searchTier {
	return searchTier{
		condition:     fmt.Sprintf(`%[1]s >= %[2]s AND %[1]s < %[2]s || U&'\+10FFFF'`, expression, postgres.HideFromPlanner(prefix+`::text`)),
		indexOrder:    expression,
		isBtreeLookup: true,
	}
}

// isSameName matches the normalized name @text in any word order and spacing. The first comparison
// uses the customers_same_name index, and the word tests exclude anagrams.
const isSameName = `sort_characters(search_name) = sort_characters(@text)
	AND (contains_every_word(search_name, @text) OR contains_every_word(@text, search_name))`

var (
	exactNumberTier = searchTier{condition: `(search_chart_no IN (@compact_text, 'dw' || @compact_text)
		OR reverse(search_phone) = reverse(@compact_text))`, isBtreeLookup: true}
	phoneSuffixTier     = buildPrefixTier(`reverse(search_phone)`, `reverse(right(@compact_text, @digit_count))`)
	chartNoPrefixTier   = buildPrefixTier(`search_chart_no`, `@compact_text`)
	numberSubstringTier = searchTier{condition: `search_phone || ' ' || search_chart_no LIKE '%' || @compact_text || '%'`, needsCustomPlan: true}

	exactNameTier  = searchTier{condition: `(` + isSameName + ` OR search_chart_no = @compact_text)`, isBtreeLookup: true}
	namePrefixTier = buildPrefixTier(`remove_spaces(search_name)`, `@compact_text`)
	wordPrefixTier = searchTier{condition: `list_name_grams(search_name) @> (@prefix_grams::text[] || @grams::text[])
		AND ' ' || search_name LIKE ALL (@word_prefix_patterns)`}
	nameSubstringTier = searchTier{condition: `list_name_grams(search_name) @> @grams AND contains_every_word(search_name, @text)`}
	// nameAndNumberTier serves a query such as "kim 4417", which tells namesakes apart.
	nameAndNumberTier = searchTier{condition: `search_phone || ' ' || search_chart_no LIKE '%' || @digits || '%'
		AND contains_every_word(search_name, @letters)`, needsCustomPlan: true}
)

func (t searchTier) buildSQL() string {
	// One row beyond the maximum shows that there are more. A constant limit allows a generic plan.
	limit := fmt.Sprintf(` LIMIT %d`, maxSearchResults+1)
	matches := `FROM customers WHERE clinic_id = @clinic_id AND ` + t.condition
	if t.indexOrder != "" {
		return `SELECT ` + summaryColumns + ` ` + matches + ` ORDER BY ` + t.indexOrder + limit
	}
	return `SELECT ` + summaryColumns + ` FROM (
		SELECT id, chart_no, name, birth_date, phone, search_name ` + matches + limit + `) AS matches
		ORDER BY search_name, chart_no`
}

func (t searchTier) getExecMode() pgx.QueryExecMode {
	if t.needsCustomPlan {
		return pgx.QueryExecModeCacheDescribe
	}
	return pgx.QueryExecModeCacheStatement
}

// searchQuery is the content of the search box.
type searchQuery struct {
	isBlank bool
	// text is the result of normalize_search_text. It is empty if the input was only punctuation.
	text string
}

// listTiers returns the kinds of match that apply to the query, best first.
func (q searchQuery) listTiers() []searchTier {
	_, digits := q.splitLettersAndDigits()
	switch {
	case q.isBlank:
		return []searchTier{namePrefixTier}
	case q.text == "":
		return nil
	case isNumeric(q.text):
		return []searchTier{exactNumberTier, phoneSuffixTier, chartNoPrefixTier, numberSubstringTier}
	case len(digits) >= gramLength:
		return []searchTier{exactNameTier, chartNoPrefixTier, nameSubstringTier, nameAndNumberTier}
	case strings.ContainsAny(q.text, "0123456789"):
		return []searchTier{exactNameTier, chartNoPrefixTier, nameSubstringTier}
	default:
		return []searchTier{exactNameTier, namePrefixTier, wordPrefixTier, nameSubstringTier}
	}
}

// splitLettersAndDigits returns the words that have a letter, and the other words joined into one number.
func (q searchQuery) splitLettersAndDigits() (letters, digits string) {
	for word := range strings.FieldsSeq(q.text) {
		if isNumeric(word) {
			digits += word
		} else {
			letters += " " + word
		}
	}
	return strings.TrimSpace(letters), digits
}

func (q searchQuery) buildArgs() pgx.NamedArgs {
	var grams, prefixGrams, wordPrefixPatterns []string
	for word := range strings.FieldsSeq(q.text) {
		wordGrams := listGrams(word)
		grams = append(grams, wordGrams...)
		prefixGrams = append(prefixGrams, "^"+wordGrams[0])
		wordPrefixPatterns = append(wordPrefixPatterns, "% "+word+"%")
	}
	letters, digits := q.splitLettersAndDigits()
	return pgx.NamedArgs{
		"text": q.text, "compact_text": strings.ReplaceAll(q.text, " ", ""), "letters": letters, "digits": digits,
		"digit_count": significantPhoneDigits, "grams": grams, "prefix_grams": prefixGrams, "word_prefix_patterns": wordPrefixPatterns,
	}
}

// listGrams returns every substring of word with gramLength characters, or word itself if it is shorter.
func listGrams(word string) []string {
	characters := []rune(word)
	if len(characters) <= gramLength {
		return []string{word}
	}
	var grams []string
	for start := range len(characters) - gramLength + 1 {
		grams = append(grams, string(characters[start:start+gramLength]))
	}
	return grams
}

func isNumeric(text string) bool {
	return strings.Trim(text, "0123456789 ") == ""
}
