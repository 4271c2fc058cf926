import pytest

from stumpup.settings import AppLinkSettings

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


async def test_apple_file_lists_only_invite_and_fixture_paths(anonymous_client, settings):
    settings.app_links = AppLinkSettings(apple_team_id="ABCDE12345")

    response = await anonymous_client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.stumpup"], "components": [{"/": "/join/*"}, {"/": "/f/*"}]}
    ]


async def test_android_file_lists_package_and_fingerprints(anonymous_client, settings):
    settings.app_links = AppLinkSettings(android_certificate_fingerprints=["AA:BB", "CC:DD"])

    response = await anonymous_client.get(ANDROID_PATH)

    assert response.json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.stumpup",
                "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
            },
        }
    ]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_unconfigured_file_is_not_found(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 404
