"""The association files that let iOS and Android open this host's links in the app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from lapel.errors import NotFoundError
from lapel.http.dependencies import Context

router = APIRouter(prefix="/.well-known", include_in_schema=False)

# iOS applies the first component that matches. Android reads its paths from the manifest.
APPLE_PATH_COMPONENTS = [
    {"/": "/cards/*.vcf", "exclude": True},
    {"/": "/cards/*"},
    {"/": "/auth/link/*"},
    {"/": "/events/*/view"},
    {"/": "/posts/*/view"},
]


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not settings.apple_team_id:
        raise NotFoundError("file")
    app_id = f"{settings.apple_team_id}.{settings.apple_bundle_id}"
    details = [{"appIDs": [app_id], "components": APPLE_PATH_COMPONENTS}]
    return JSONResponse({"applinks": {"details": details}})


@router.get("/assetlinks.json")
async def get_android_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("file")
    fingerprints = settings.android_certificate_fingerprints.upper().split(",")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_application_id,
        "sha256_cert_fingerprints": [fingerprint.strip() for fingerprint in fingerprints],
    }
    return JSONResponse(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )
