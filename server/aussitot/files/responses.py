from typing import Any
from urllib.parse import quote

from fastapi import Response


def describe_file_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route whose `response_class` is `Response`."""
    content = {media_type: {"schema": {"type": "string", "format": "binary"}} for media_type in media_types}
    return {200: {"content": content}}


def create_file_response(content: bytes, media_type: str, file_name: str) -> Response:
    headers = {
        "Content-Disposition": f"inline; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "private, no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type=media_type, headers=headers)
