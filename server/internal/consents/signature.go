package consents

import (
	"image"
	"net/http"
	"slices"
	"time"

	"dayward/internal/api"
	"dayward/internal/apierror"
)

const (
	maxSignaturePointCount = 20_000
	// minSignatureExtent is the width or height, in canvas units, that one stroke must reach.
	minSignatureExtent = 30
	maxClockSkew       = 5 * time.Minute
)

// signatureCanvas includes its maximum coordinates, 1000 and 800.
var signatureCanvas = image.Rect(0, 0, 1001, 801)

var (
	errChecksMissing    = apierror.New(http.StatusUnprocessableEntity, "checks_missing", "checked_items must hold each index of required_checks once")
	errSignatureMissing = apierror.New(http.StatusUnprocessableEntity, "signature_missing", "strokes is empty or holds only dots")
	errSignedAtRange    = apierror.New(http.StatusUnprocessableEntity, "signed_at_out_of_range", "signed_at is before the draft's start or in the future")
)

func validateCheckedItems(checkedItems []int, requiredCheckCount int) error {
	if len(checkedItems) != requiredCheckCount {
		return errChecksMissing
	}
	for index := range requiredCheckCount {
		if !slices.Contains(checkedItems, index) {
			return errChecksMissing
		}
	}
	return nil
}

func validateStrokes(strokes api.SignatureStrokes) error {
	pointCount, largestExtent := 0, 0
	for _, stroke := range strokes {
		if len(stroke) == 0 {
			return apierror.NewInvalidFields(map[string]string{"signature.strokes": "minItems"})
		}
		var xValues, yValues []int
		for _, point := range stroke {
			if len(point) != 2 || !image.Pt(point[0], point[1]).In(signatureCanvas) {
				return apierror.NewInvalidFields(map[string]string{"signature.strokes": "format"})
			}
			xValues, yValues = append(xValues, point[0]), append(yValues, point[1])
		}
		pointCount += len(stroke)
		largestExtent = max(largestExtent, slices.Max(xValues)-slices.Min(xValues), slices.Max(yValues)-slices.Min(yValues))
	}
	if pointCount > maxSignaturePointCount {
		return apierror.NewInvalidFields(map[string]string{"signature.strokes": "maxItems"})
	}
	if largestExtent < minSignatureExtent {
		return errSignatureMissing
	}
	return nil
}

// validateSignedAt accepts any time since the draft started, because an upload may be retried days later.
func validateSignedAt(signedAt, startedAt, now time.Time) error {
	if signedAt.Before(startedAt.Add(-maxClockSkew)) || signedAt.After(now.Add(maxClockSkew)) {
		return errSignedAtRange
	}
	return nil
}
