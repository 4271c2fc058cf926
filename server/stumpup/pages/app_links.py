"""The files with which iOS and Android verify that the app may open this host's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from stumpup.dependencies import AppContextDep
from stumpup.errors import NotFoundError

# /g/* is absent, so that the guest page stays in the browser. Android's paths are in its manifest.
UNIVERSAL_LINK_PATHS = ("/join/*", "/f/*")

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(context: AppContextDep) -> JSONResponse:
    team_id = context.settings.app_links.apple_team_id
    if not team_id:
        raise NotFoundError("app_links.apple_team_id is not configured")
    app_details = {
        "appIDs": [f"{team_id}.{context.settings.application_id}"],
        "components": [{"/": path} for path in UNIVERSAL_LINK_PATHS],
    }
    return JSONResponse({"applinks": {"details": [app_details]}})


@router.get("/assetlinks.json")
async def get_android_asset_links(context: AppContextDep) -> JSONResponse:
    fingerprints = context.settings.app_links.android_certificate_fingerprints
    if not fingerprints:
        raise NotFoundError("app_links.android_certificate_fingerprints is not configured")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": context.settings.application_id,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JSONResponse([statement])
