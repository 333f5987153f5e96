import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_association_file_requires_its_setting(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert response.status_code == 404


async def test_apple_file_names_team_and_bundle(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "A1B2C3D4E5")

    response = await anonymous_client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"][0]["appIDs"] == ["A1B2C3D4E5.org.lapel.app"]


async def test_android_file_lists_each_fingerprint(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", "aa:01, BB:02")

    response = await anonymous_client.get(ANDROID_PATH)

    assert response.json()[0]["target"]["sha256_cert_fingerprints"] == ["AA:01", "BB:02"]
