import math
from base64 import b64encode
from io import BytesIO

from PIL import Image, ImageDraw

LOOP_POINTS = [(60 + step * 2 + 40 * math.cos(step / 6), 120 + 60 * math.sin(step / 6)) for step in range(220)]


def draw_signature(points=LOOP_POINTS, background=(0, 0, 0, 0)):
    image = Image.new("RGBA", (600, 240), background)
    if points:
        ImageDraw.Draw(image).line(points, fill="#0F172A", width=4)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def build_signature(image=None, **overrides):
    return {"signerName": "Claire Lefèvre", "imageBase64": b64encode(image or draw_signature()).decode()} | overrides
