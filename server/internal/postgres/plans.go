package postgres

// HideFromPlanner wraps a SQL expression in a subquery, whose value the planner cannot see.
//
// PostgreSQL plans a prepared statement anew on every call while the actual values give a lower
// estimate than the generic plan, as a narrow range or a short array always does. Use this
// where one index is right for every value, and planning takes longer than execution.
func HideFromPlanner(expression string) string {
	return `(SELECT ` + expression + `)`
}
