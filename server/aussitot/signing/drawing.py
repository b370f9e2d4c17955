"""Checks and normalizes a drawn signature."""

from base64 import b64decode
from io import BytesIO

from aussitot.errors import ErrorCode, InvalidInputError
from aussitot.files.uploads import check_byte_count, decode_image

DRAWING_MEDIA_TYPE = "image/png"
MAX_DRAWING_BYTES = 1_000_000
# More than a tablet's whole screen, yet little memory: anyone who holds a signing link can post a drawing.
MAX_DRAWING_PIXEL_COUNT = 8_000_000
MAX_DRAWING_SIDE_PIXELS = 1_000
MAX_INK_LUMINANCE = 200
# A tap on the pad leaves a dot, which spans less than this share of the pad's longer side.
MIN_INK_EXTENT_RATIO = 0.04


def decode_base64(image_base64: str) -> bytes:
    try:
        return b64decode(image_base64.rpartition(",")[2])
    except ValueError as error:
        raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE, "image_base64 is not valid base64") from error


def normalize_drawing(image_base64: str) -> bytes:
    """Return a PNG of the ink on white, without its margins. Raise `InvalidInputError` if nothing is drawn."""
    content = decode_base64(image_base64)
    check_byte_count(len(content), MAX_DRAWING_BYTES)
    drawing = decode_image(content, MAX_DRAWING_SIDE_PIXELS, MAX_DRAWING_PIXEL_COUNT).convert("L")
    ink_mask = drawing.point(lambda luminance: luminance <= MAX_INK_LUMINANCE)
    ink = drawing.crop(ink_mask.getbbox())
    has_ink_and_background = ink_mask.getextrema() == (0, 1)
    if not has_ink_and_background or max(ink.size) < MIN_INK_EXTENT_RATIO * max(drawing.size):
        raise InvalidInputError(ErrorCode.EMPTY_SIGNATURE, "image_base64 holds no stroke")
    output = BytesIO()
    ink.save(output, "PNG")
    return output.getvalue()
