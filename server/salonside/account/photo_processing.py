"""Turns an uploaded image into a small upright JPEG without metadata."""

from io import BytesIO
from typing import IO

from PIL import ExifTags, Image

from salonside.core.errors import InvalidFieldError

MAX_MEGAPIXELS = 50
MAX_SIDE_PIXELS = 640
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
TRANSPOSE_BY_EXIF_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# MAX_MEGAPIXELS is checked before decoding and is stricter than Pillow's own limit.
Image.MAX_IMAGE_PIXELS = None


class UnreadablePhotoError(InvalidFieldError):
    code = "photo_unreadable"


class PhotoResolutionError(InvalidFieldError):
    code = "photo_resolution_too_high"


def convert_photo(upload: IO[bytes]) -> bytes:
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            _validate_resolution(image)
            image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            upright_image = _apply_orientation(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadablePhotoError(
            "photo", "Must be a complete JPEG, PNG, WebP or GIF image; convert HEIC to JPEG first"
        ) from error

    # A new canvas carries no metadata, and gives transparent areas a white background.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _apply_orientation(image: Image.Image) -> Image.Image:
    """`ImageOps.exif_transpose` also re-encodes the other tags, and raises on a mistyped one."""
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    method = TRANSPOSE_BY_EXIF_ORIENTATION.get(orientation)
    return image if method is None else image.transpose(method)


def _validate_resolution(image: Image.Image) -> None:
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise PhotoResolutionError(
            "photo", f"{image.width}×{image.height} exceeds {MAX_MEGAPIXELS} megapixels"
        )
