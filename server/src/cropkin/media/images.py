"""Decodes an uploaded image and encodes it again as upright JPEGs without metadata."""

import struct
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.media.schemas import PhotoSize

# The JPEG decoder also opens the MPO files that phone cameras write.
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_EDGE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 1024}
JPEG_QUALITY = 85


def downscale_image(image: Image.Image, *, max_edge: int) -> Image.Image:
    """Unlike Image.thumbnail, never round the short edge of a narrow image to 0."""
    scale = min(1, max_edge / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # Lets the JPEG decoder skip most pixels of a large photo.
    image.draft(None, size)
    return image.resize(size, reducing_gap=2)


def read_orientation(image: Image.Image) -> object:
    """Return None when the EXIF block is absent or malformed; the pixels are still usable."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, struct.error):
        return None


def convert_to_upright_rgba(source_image: Image.Image) -> Image.Image:
    image = source_image
    if image.mode == "I;16":
        # Image.convert clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    image = downscale_image(image, max_edge=MAX_EDGE_PIXELS[PhotoSize.FULL]).convert("RGBA")
    # exif_transpose writes the other tags back, and raises if one of them is malformed.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = read_orientation(source_image)
    return ImageOps.exif_transpose(image)


def decode_image(file: BinaryIO) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > limits.MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        return convert_to_upright_rgba(image)
    except Image.DecompressionBombError as error:
        raise InvalidFieldError(
            "photo_too_large", f"photo exceeds {limits.MAX_PHOTO_PIXELS} pixels", field="files"
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldError(
            "invalid_photo", "file is not a complete JPEG, PNG or WebP image", field="files"
        ) from error


def encode_photo_sizes(file: BinaryIO) -> dict[PhotoSize, bytes]:
    source_image = decode_image(file)
    # A new image holds pixels only: no EXIF, XMP, ICC profile, comment or transparency.
    image = Image.new("RGB", source_image.size, "white")
    image.paste(source_image, mask=source_image)

    jpeg_by_size = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image = downscale_image(image, max_edge=max_edge)
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=JPEG_QUALITY)
        jpeg_by_size[size] = buffer.getvalue()
    return jpeg_by_size
