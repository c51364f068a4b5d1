import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_association_claims_invite_links_only(client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.takeboard"], "components": [{"/": "/invite/*"}]}
    ]


def test_android_statement_lists_the_signing_certificates(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = ["AA:BB", "CC:DD"]

    [statement] = client.get(ANDROID_PATH).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.takeboard",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH, "/.well-known/other"])
def test_unconfigured_file_is_not_found(client, web_root, path):
    assert client.get(path).status_code == 404
