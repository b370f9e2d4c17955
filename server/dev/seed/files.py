"""Draws the sample account's certificates and signatures."""

import math
from io import BytesIO

from PIL import Image, ImageDraw
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas


def draw_certificate(title: str, company_name: str) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4)
    center = A4[0] / 2
    canvas.setFont("Helvetica-Bold", 18)
    canvas.drawCentredString(center, 700, title)
    canvas.setFont("Helvetica", 13)
    canvas.drawCentredString(center, 665, company_name)
    canvas.drawCentredString(center, 620, "Spécimen de démonstration, sans valeur")
    canvas.save()
    return output.getvalue()


def draw_sample_signature() -> bytes:
    """Return a PNG of loops that shrink from left to right."""
    points = [
        (70 + step * 1.5 + 26 * math.cos(step / 5), 80 + (58 - step / 5) * math.sin(step / 5)) for step in range(200)
    ]
    image = Image.new("RGB", (440, 160), "white")
    ImageDraw.Draw(image).line(points, fill="#0F172A", width=3, joint="curve")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
