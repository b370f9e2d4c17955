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


def sign_remotely(http_client, quote, **overrides):
    return http_client.post(f"{quote['signUrl']}/signature", json=build_signature(**overrides))


def sign_on_device(api_client, quote, headers=None, **overrides):
    body = {"revision": quote["revision"]} | build_signature(**overrides)
    return api_client.post(f"/quotes/{quote['id']}/signature", json=body, headers=headers)


def register_push_token(api_client, token="ExponentPushToken[phone]"):
    api_client.post("/push-tokens", json={"token": token}).raise_for_status()
    return token
