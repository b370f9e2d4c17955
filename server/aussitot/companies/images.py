from io import BytesIO

from PIL import Image

from aussitot.files.uploads import decode_image

JPEG_MEDIA_TYPE = "image/jpeg"


def convert_to_jpeg(content: bytes, max_side_pixels: int) -> bytes:
    """Return the image downscaled, on a white background and without its metadata, which can hold a GPS position."""
    image = decode_image(content).convert("RGBA")
    image.thumbnail((max_side_pixels, max_side_pixels), Image.Resampling.LANCZOS)
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    output = BytesIO()
    # Chroma subsampling would blur coloured text.
    opaque_image.save(output, "JPEG", quality=88, subsampling=0)
    return output.getvalue()
