package consents

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// normalizeLine returns text in NFC, trimmed, with each run of white space as one space.
func normalizeLine(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

// normalizeLines is normalizeLine for text whose inner line feeds are significant.
func normalizeLines(text string) string {
	lines := strings.Split(strings.TrimSpace(text), "\n")
	for index, line := range lines {
		lines[index] = normalizeLine(line)
	}
	return strings.Join(lines, "\n")
}

// normalizeChecks returns the non-blank checks as a non-nil slice.
func normalizeChecks(checks []string) []string {
	normalized := []string{}
	for _, check := range checks {
		if line := normalizeLine(check); line != "" {
			normalized = append(normalized, line)
		}
	}
	return normalized
}
