package postgres

import (
	"context"
	"maps"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"dayward/internal/apierror"
)

// PageSize is the maximum row count of a page.
const PageSize = 30

// PageQuery selects one page of a list that is ordered by a timestamp and an ID.
type PageQuery[T any] struct {
	// SQL ends with this clause, or with > and ascending order if IsAscending is set:
	//
	//	AND (created_at, id) < (@cursor_time, @cursor_id) ORDER BY created_at DESC, id DESC LIMIT @page_limit
	SQL         string
	Args        pgx.NamedArgs
	IsAscending bool
	// Cursor is the request's cursor parameter: nil for the first page.
	Cursor *string
	// GetSortKey returns the row's values of the two ORDER BY columns.
	GetSortKey func(row T) (timestamp time.Time, id string)
}

// QueryPage returns the page's rows and the next page's cursor, which is nil after the last page.
func QueryPage[T any](ctx context.Context, db Querier, query PageQuery[T]) (rows []T, nextCursor *string, err error) {
	args, err := parseCursor(query.Cursor, query.IsAscending)
	if err != nil {
		return nil, nil, err
	}
	maps.Copy(args, query.Args)
	// The extra row reveals whether a next page exists. With a parameter as the limit, PostgreSQL
	// would plan the statement on every call.
	sql := strings.Replace(query.SQL, "@page_limit", strconv.Itoa(PageSize+1), 1)
	rows, err = QueryAll[T](ctx, db, sql, args)
	if err != nil || len(rows) <= PageSize {
		return rows, nil, err
	}
	timestamp, id := query.GetSortKey(rows[PageSize-1])
	return rows[:PageSize], new(timestamp.UTC().Format(time.RFC3339Nano) + "_" + id), nil
}

// parseCursor returns cursor_time and cursor_id. For the first page cursor_time is infinite,
// which decides the row comparison without cursor_id.
func parseCursor(cursor *string, isAscending bool) (pgx.NamedArgs, error) {
	if cursor == nil {
		bound := pgtype.Timestamptz{InfinityModifier: pgtype.Infinity, Valid: true}
		if isAscending {
			bound.InfinityModifier = pgtype.NegativeInfinity
		}
		return pgx.NamedArgs{"cursor_time": bound, "cursor_id": nil}, nil
	}
	timestampText, id, _ := strings.Cut(*cursor, "_")
	timestamp, err := time.Parse(time.RFC3339Nano, timestampText)
	if err != nil {
		return nil, apierror.NewInvalidFields(map[string]string{"cursor": "format"})
	}
	return pgx.NamedArgs{"cursor_time": timestamp, "cursor_id": id}, nil
}
