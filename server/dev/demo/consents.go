package demo

import (
	"bytes"
	"context"
	"crypto/sha256"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/objectstore"
)

// demoStrokes spells "M Kim" in the signature canvas's units.
var demoStrokes = api.SignatureStrokes{
	{{120, 540}, {175, 340}, {215, 500}, {285, 335}, {310, 520}, {370, 500}},
	{{500, 330}, {470, 540}},
	{{590, 350}, {485, 440}, {580, 530}, {640, 455}, {660, 525}, {715, 460}, {735, 520}, {785, 465}, {815, 520}, {880, 495}},
}

// signConsentDraft signs the one draft that the scripts inserted, two minutes after its start.
func signConsentDraft(ctx context.Context, tx pgx.Tx, objects *objectstore.Store) error {
	var id uuid.UUID
	var snapshot api.ConsentSnapshot
	var signedAt time.Time
	var signedAtText string
	if err := tx.QueryRow(ctx, `
		SELECT id, snapshot, signing_time, to_char(signing_time, 'FMDD Mon YYYY, HH24:MI')
		FROM consent_documents, LATERAL (SELECT started_at + interval '2 minutes' AS signing_time) AS signing
		WHERE status = 'draft'`).Scan(&id, &snapshot, &signedAt, &signedAtText); err != nil {
		return err
	}
	var pdf bytes.Buffer
	if err := drawConsentPDF(snapshot, signedAtText).Output(&pdf); err != nil {
		return err
	}
	const key = "demo/consent.pdf"
	hash := sha256.Sum256(pdf.Bytes())
	if err := objects.WriteObject(key, &pdf); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE consent_documents
		SET status = 'signed', signed_at = $2, pdf_key = $3, pdf_sha256 = $4, checked_items = '{0, 1}', signature_strokes = $5
		WHERE id = $1`, id, signedAt, key, hash[:], demoStrokes)
	return err
}

// drawConsentPDF is a plainer layout than the app's, for ASCII text that fits on one page.
func drawConsentPDF(snapshot api.ConsentSnapshot, signedAtText string) *fpdf.Fpdf {
	const marginPoints, signatureScale = 56, 0.2
	pdf := fpdf.New("P", "pt", "A4", "")
	pdf.SetMargins(marginPoints, marginPoints, marginPoints)
	pdf.AddPage()
	writeParagraph := func(fontStyle string, fontSize float64, text string) {
		pdf.SetFont("Helvetica", fontStyle, fontSize)
		pdf.MultiCell(0, fontSize*1.5, text, "", "L", false)
		pdf.Ln(4)
	}

	writeParagraph("B", 12, snapshot.ClinicName)
	writeParagraph("B", 20, snapshot.Title)
	writeParagraph("", 10.5, "Customer: "+snapshot.CustomerName+"\nChart number: "+snapshot.ChartNo+"\nProcedure: "+snapshot.ProcedureName)
	for _, block := range snapshot.Blocks {
		switch block.Kind {
		case api.ConsentBlockKindHeading:
			writeParagraph("B", 12.5, block.Text)
		case api.ConsentBlockKindListItem:
			writeParagraph("", 10.5, "- "+block.Text)
		case api.ConsentBlockKindParagraph:
			writeParagraph("", 10.5, block.Text)
		}
	}
	for _, check := range snapshot.RequiredChecks {
		writeParagraph("", 10.5, "[x] "+check)
	}
	writeParagraph("", 10.5, "Witness: "+snapshot.WitnessName+"\nSigned on: "+signedAtText)
	top := pdf.GetY()
	for _, stroke := range demoStrokes {
		for index, end := range stroke[1:] {
			start := stroke[index]
			pdf.Line(marginPoints+float64(start[0])*signatureScale, top+float64(start[1])*signatureScale,
				marginPoints+float64(end[0])*signatureScale, top+float64(end[1])*signatureScale)
		}
	}
	return pdf
}
