package demo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/objectstore"
)

var demoPhotos = []struct {
	daysAgo    int
	kind       string
	bodyArea   string
	note       string
	faceOffset float64
	spotCount  int
}{
	{0, "progress", "Face, front", "Before the fourth treatment.", 0, 3},
	{0, "progress", "Left cheek", "", -14, 3},
	{0, "progress", "Right cheek", "", 14, 3},
	{28, "procedure", "Left cheek", "Straight after laser toning.", -14, 9},
	{56, "progress", "Face, front", "Baseline.", 0, 18},
	{56, "progress", "Left cheek", "", -14, 18},
	{56, "progress", "Right cheek", "", 14, 18},
}

// insertPhotos gives Minji Kim (chart 10001) a series of drawn photos.
func insertPhotos(ctx context.Context, tx pgx.Tx, objects *objectstore.Store, clinicID uuid.UUID, now time.Time) error {
	for index, photo := range demoPhotos {
		imageKey, thumbnailKey := fmt.Sprintf("demo/%d.jpg", index), fmt.Sprintf("demo/%d.thumb.jpg", index)
		for key, heightPixels := range map[string]int{imageKey: 1200, thumbnailKey: 400} {
			if err := writeJPEG(objects, key, drawPortrait(heightPixels, photo.faceOffset, photo.spotCount)); err != nil {
				return err
			}
		}
		takenAt := now.AddDate(0, 0, -photo.daysAgo).Add(-time.Duration(20+index) * time.Minute)
		if _, err := tx.Exec(ctx, `
			INSERT INTO photos (customer_id, kind, body_area, note, taken_at, created_at, object_key, thumb_key, uploaded_by)
			SELECT customers.id, $2, $3, $4, $5, $5, $6, $7, staff.id FROM customers, staff
			WHERE clinic_id = $1 AND chart_no = '10001' AND auth_subject = 'priya'`,
			clinicID, photo.kind, photo.bodyArea, photo.note, takenAt, imageKey, thumbnailKey); err != nil {
			return err
		}
	}
	return nil
}

func writeJPEG(objects *objectstore.Store, key string, picture image.Image) error {
	var content bytes.Buffer
	if err := jpeg.Encode(&content, picture, &jpeg.Options{Quality: 80}); err != nil {
		return err
	}
	return objects.WriteObject(key, &content)
}
