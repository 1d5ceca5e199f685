package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies a binary uuid into a uuid.UUID. Without it, pgx uses the type's sql.Scanner,
// which formats each value as text and parses it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

// PlanScan implements pgtype.Codec.
func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDScanPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type binaryUUIDScanPlan struct{}

// Scan implements pgtype.ScanPlan. NULL leaves target unchanged, as uuid.UUID.Scan does.
func (binaryUUIDScanPlan) Scan(source []byte, target any) error {
	if source == nil {
		return nil
	}
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
