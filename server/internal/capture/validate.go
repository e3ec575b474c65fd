package capture

import (
	"bytes"
	"fmt"
	"image/jpeg"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/timezone"
)

// maxImageSidePixels bounds the memory that a member's phone needs to decode an image.
const maxImageSidePixels = 4096

// validateUpload checks what the OpenAPI schema cannot express. The image's type comes from its content.
func validateUpload(details api.ScoutCapture, image []byte) error {
	fields := map[string]string{}
	if details.LocationName == "" {
		fields["locationName"] = "Enter the name of the place."
	}
	if _, err := timezone.Load(details.Timezone); err != nil {
		fields["timezone"] = "Choose a known time zone."
	}
	if header, err := jpeg.DecodeConfig(bytes.NewReader(image)); err != nil {
		fields["image"] = "Only JPEG images can be attached."
	} else if max(header.Width, header.Height) > maxImageSidePixels {
		fields["image"] = fmt.Sprintf("The image can be at most %d pixels wide and high.", maxImageSidePixels)
	}
	return apperror.InvalidFields(fields)
}
