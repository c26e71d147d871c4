"""Prepares an uploaded photo for every phone of the school to download."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from classmark.core.errors import TooLargeError, build_field_error

MAX_SIDE_PX = 900
MAX_DECODED_PIXEL_COUNT = 25_000_000

# One at a time, because a decoded image can take 100 MB.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


def encode_without_metadata(image: Image.Image) -> BinaryIO:
    # A camera's multi-picture JPEG is reported as MPO.
    image_format = "JPEG" if image.format == "MPO" else image.format
    image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
    upright_image = ImageOps.exif_transpose(image)
    upright_image.info = {key: value for key, value in image.info.items() if key == "transparency"}
    output = BytesIO()
    upright_image.save(output, image_format, quality=85)
    return output


def reduce_image(content: BinaryIO) -> BinaryIO:
    try:
        image = Image.open(content, formats=["JPEG", "PNG", "WEBP"])
        is_oversized = max(image.size) > MAX_SIDE_PX
        # A JPEG can be decoded at a fraction of its size.
        image.draft(None, (MAX_SIDE_PX, MAX_SIDE_PX))
        if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
            raise TooLargeError(f"file must have at most {MAX_DECODED_PIXEL_COUNT} pixels")
        image.load()
        has_metadata = bool(image.getexif()) or "xmp" in image.info
        return encode_without_metadata(image) if is_oversized or has_metadata else content
    except Image.DecompressionBombError as error:
        raise TooLargeError(f"file must have at most {MAX_DECODED_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "is a damaged image"
        raise build_field_error("file", message, code="unsupported_media_type") from error


async def prepare_image(content: BinaryIO) -> BinaryIO:
    """Scales a large image down and removes its metadata, which can say where it was taken."""
    return await asyncio.wrap_future(_executor.submit(reduce_image, content))
