"""Decodes an uploaded image and encodes it again as upright JPEGs without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.media.schemas import PhotoSize

# The JPEG decoder also opens the MPO files that phone cameras write.
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_EDGE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 640}
JPEG_QUALITY = 85


def decode_image(file: BinaryIO) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > limits.MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        # Scaling first lets the JPEG decoder skip most pixels of a large photo.
        max_edge = MAX_EDGE_PIXELS[PhotoSize.FULL]
        image.thumbnail((max_edge, max_edge))
        return ImageOps.exif_transpose(image).convert("RGBA")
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
        image.thumbnail((max_edge, max_edge))
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=JPEG_QUALITY)
        jpeg_by_size[size] = buffer.getvalue()
    return jpeg_by_size
