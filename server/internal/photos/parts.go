package photos

import (
	"crypto/sha256"
	"errors"
	"image/jpeg"
	"io"
	"mime/multipart"
	"net/http"
	"os"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/objectstore"
	"dayward/internal/validation"
)

const maxDetailsBytes = 64 << 10

// jpegPart is the name and limits of a multipart part.
type jpegPart struct {
	name          string
	maxBytes      int64
	maxEdgePixels int
}

var (
	imagePart     = jpegPart{name: "image", maxBytes: 10 << 20, maxEdgePixels: 4096}
	thumbnailPart = jpegPart{name: "thumbnail", maxBytes: 1 << 20, maxEdgePixels: 800}

	errInvalidImage = apierror.New(http.StatusUnprocessableEntity, "invalid_image", "image and thumbnail must be complete JPEGs within their pixel limits")
)

func openPart(parts *multipart.Reader, name string, maxBytes int64) (io.Reader, error) {
	part, err := parts.NextPart()
	if err != nil {
		return nil, classifyBodyError(err, name)
	}
	if part.FormName() != name {
		return nil, apierror.NewInvalidFields(map[string]string{name: "required"})
	}
	return http.MaxBytesReader(nil, part, maxBytes), nil
}

// classifyBodyError attributes a failure to read or parse a part to the client.
func classifyBodyError(err error, partName string) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apierror.ErrTooLarge
	}
	return apierror.NewInvalidFields(map[string]string{partName: "format"})
}

// discardParts reads the rest of the body. A client that is still sending cannot read an error response.
func discardParts(parts *multipart.Reader) {
	for {
		if _, err := parts.NextPart(); err != nil {
			return
		}
	}
}

func readDetailsPart(parts *multipart.Reader) (details api.NewPhoto, err error) {
	part, err := openPart(parts, "details", maxDetailsBytes)
	if err != nil {
		return details, err
	}
	content, err := io.ReadAll(part)
	if err != nil {
		return details, classifyBodyError(err, "details")
	}
	return validation.DecodePart[api.NewPhoto]("details", "NewPhoto", content)
}

// storeJPEGPart streams the next part to key, checks it and returns its SHA-256.
func (h *Handler) storeJPEGPart(parts *multipart.Reader, expected jpegPart, key string) ([]byte, error) {
	part, err := openPart(parts, expected.name, expected.maxBytes)
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	err = h.Objects.WriteObject(key, io.TeeReader(part, hash))
	if errors.Is(err, objectstore.ErrUnavailable) {
		return nil, err
	}
	if err != nil {
		return nil, classifyBodyError(err, expected.name)
	}
	file, err := h.Objects.OpenObject(key)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return hash.Sum(nil), checkJPEG(file, expected.maxEdgePixels)
}

// checkJPEG reads the header and the end marker. Decoding the pixels would take 10 MB per upload.
func checkJPEG(file *os.File, maxEdgePixels int) error {
	config, err := jpeg.DecodeConfig(file)
	if err != nil || min(config.Width, config.Height) == 0 || max(config.Width, config.Height) > maxEdgePixels {
		return errInvalidImage
	}
	const endOfImageMarker = "\xff\xd9"
	if _, err := file.Seek(-int64(len(endOfImageMarker)), io.SeekEnd); err != nil {
		return err
	}
	lastBytes, err := io.ReadAll(file)
	if err == nil && string(lastBytes) != endOfImageMarker {
		return errInvalidImage
	}
	return err
}
