"""The files through which iOS and Android verify that the app may use this domain's passkeys."""

from typing import Any

from fastapi import APIRouter

from tourcheck.api.dependencies import Resources

ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]

router = APIRouter(prefix="/.well-known", tags=["passkeys"])


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(resources: Resources) -> dict[str, Any]:
    return {"webcredentials": {"apps": resources.settings.ios_app_ids}}


@router.get("/assetlinks.json")
async def get_android_asset_links(resources: Resources) -> list[dict[str, Any]]:
    settings = resources.settings
    if settings.android_package_name is None:
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ANDROID_RELATIONS, "target": target}]
