"""Checks uploaded bytes. Types are read from the content, never from a file name or a header."""

from io import BytesIO

from fastapi import UploadFile
from PIL import Image, ImageOps

from aussitot.errors import ContentTooLargeError, ErrorCode, InvalidInputError

MAX_PIXEL_COUNT = 50_000_000
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
# Added to a file's limit to give its route's `max_body_size`.
MULTIPART_OVERHEAD_BYTES = 1_000_000


def check_byte_count(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise ContentTooLargeError(ErrorCode.FILE_TOO_LARGE, f"file exceeds max_byte_count={max_byte_count}")


def read_upload(upload: UploadFile, max_byte_count: int) -> bytes:
    content = upload.file.read(max_byte_count + 1)
    check_byte_count(len(content), max_byte_count)
    return content


def flatten_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    # Pillow resamples palette and 1-bit images without smoothing. Other modes are converted once they are small.
    if image.mode not in ("L", "RGB", "RGBA"):
        image = image.convert("RGBA")
    image.thumbnail((max_side_pixels, max_side_pixels), Image.Resampling.LANCZOS)
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA")).convert("RGB")


def decode_image(content: bytes, max_side_pixels: int, max_pixel_count: int = MAX_PIXEL_COUNT) -> Image.Image:
    """Return the image upright, downscaled and on white. Its dimensions are checked before any pixel is decoded."""
    size_error = ContentTooLargeError(ErrorCode.IMAGE_TOO_LARGE, f"image exceeds max_pixel_count={max_pixel_count}")
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > max_pixel_count:
            raise size_error
        # A JPEG is decoded straight at a reduced scale, which saves most of the time and memory.
        image.draft(None, (max_side_pixels, max_side_pixels))
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE, f"content is not a whole {IMAGE_FORMATS} image") from error
    return flatten_image(image, max_side_pixels)
