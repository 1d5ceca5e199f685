package demo

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"math/rand/v2"
)

// Coordinates in this file are on a canvas of this size, which drawPortrait scales.
const canvasWidth, canvasHeight = 300.0, 400.0

var (
	backdropColor = color.RGBA{203, 216, 221, 255}
	hairColor     = color.RGBA{58, 48, 50, 255}
	skinColor     = color.RGBA{233, 200, 176, 255}
	neckColor     = color.RGBA{222, 184, 156, 255}
	gownColor     = color.RGBA{94, 128, 138, 255}
	spotColor     = color.RGBA{190, 138, 105, 255}
)

type ellipse struct {
	x, y, radiusX, radiusY float64
	color                  color.RGBA
	opacity                float64
}

// drawPortrait draws a featureless face with spotCount spots on each cheek. faceOffset turns the
// head: it is the face's horizontal distance from the center.
func drawPortrait(heightPixels int, faceOffset float64, spotCount int) image.Image {
	scale := float64(heightPixels) / canvasHeight
	picture := image.NewRGBA(image.Rect(0, 0, int(canvasWidth*scale), heightPixels))
	draw.Draw(picture, picture.Bounds(), image.NewUniform(backdropColor), image.Point{}, draw.Src)

	faceX := canvasWidth/2 + faceOffset
	shapes := []ellipse{
		{150, 165, 100, 118, hairColor, 1},
		{150, 405, 140, 90, gownColor, 1},
		{150, 285, 34, 58, neckColor, 1},
		{faceX, 190, 78, 102, skinColor, 1},
		{faceX, 104, 66, 30, hairColor, 1},
	}
	// The fixed seed keeps each spot in the same position from one visit to the next.
	random := rand.New(rand.NewPCG(1, 1))
	for index := range spotCount * 2 {
		cheekX := faceX + float64(index%2*2-1)*40
		radius := 2 + 3*random.Float64()
		shapes = append(shapes, ellipse{cheekX + 40*random.Float64() - 20, 190 + 44*random.Float64(), radius, radius, spotColor, 0.6})
	}
	for _, shape := range shapes {
		fillEllipse(picture, shape, scale)
	}
	return picture
}

func fillEllipse(picture *image.RGBA, shape ellipse, scale float64) {
	centerX, centerY, radiusX, radiusY := shape.x*scale, shape.y*scale, shape.radiusX*scale, shape.radiusY*scale
	bounds := image.Rect(int(centerX-radiusX), int(centerY-radiusY), int(centerX+radiusX), int(centerY+radiusY)).Inset(-2)
	mask := image.NewAlpha(bounds)
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			distance := math.Hypot((float64(x)-centerX)/radiusX, (float64(y)-centerY)/radiusY)
			coverage := min(1, max(0, (1-distance)*min(radiusX, radiusY)))
			mask.SetAlpha(x, y, color.Alpha{A: uint8(255 * coverage * shape.opacity)})
		}
	}
	draw.DrawMask(picture, bounds, image.NewUniform(shape.color), image.Point{}, mask, bounds.Min, draw.Over)
}
