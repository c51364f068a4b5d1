import json
from http.client import HTTPConnection

import pytest


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({"Content-Length": str(10**9)}, (413, "body_too_large")),
        ({"Transfer-Encoding": "chunked"}, (411, "length_required")),
    ],
)
def test_body_is_refused_before_it_is_sent(server_url, headers, expected):
    connection = HTTPConnection(server_url.removeprefix("http://"), timeout=60)

    connection.request("POST", "/api/v1/auth/request-code", headers=headers)

    response = connection.getresponse()
    assert (response.status, json.load(response)["errors"][0]["code"]) == expected
    connection.close()
