from fastapi import Response


def build_download_headers(file_name: str) -> dict[str, str]:
    """Mark personal data as an attachment. `file_name` must not contain user text."""
    return {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "X-Robots-Tag": "noindex",
    }


def build_download_response(content: str, media_type: str, file_name: str) -> Response:
    return Response(content, media_type=media_type, headers=build_download_headers(file_name))
