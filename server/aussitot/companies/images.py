from io import BytesIO

from aussitot.files.uploads import decode_image

JPEG_MEDIA_TYPE = "image/jpeg"


def convert_to_jpeg(content: bytes, max_side_pixels: int) -> bytes:
    """Return the image downscaled, on a white background and without its metadata, which can hold a GPS position."""
    output = BytesIO()
    # Chroma subsampling would blur coloured text.
    decode_image(content, max_side_pixels).save(output, "JPEG", quality=88, subsampling=0)
    return output.getvalue()
