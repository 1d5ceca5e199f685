package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies bytes between a binary uuid and a uuid.UUID. Without it, pgx uses the type's
// sql.Scanner and driver.Valuer, which format each value as text and parse it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

// PlanScan implements pgtype.Codec.
func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

type binaryUUIDPlan struct{}

// Encode implements pgtype.EncodePlan.
func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan implements pgtype.ScanPlan. NULL leaves target unchanged, as uuid.UUID.Scan does.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	if source == nil {
		return nil
	}
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
