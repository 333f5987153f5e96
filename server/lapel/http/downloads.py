from fastapi import Response


def build_download_response(content: str, media_type: str, file_name: str) -> Response:
    """Return personal data as an attachment. `file_name` must not contain user text."""
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "X-Robots-Tag": "noindex",
    }
    return Response(content, media_type=media_type, headers=headers)
