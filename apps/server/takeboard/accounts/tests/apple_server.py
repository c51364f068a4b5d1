"""A stand-in for appleid.apple.com on 127.0.0.1, written from Apple's REST documentation, with generated keys."""

import hashlib
import json
import secrets
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

ISSUER = "https://appleid.apple.com"
CLIENT_ID = "app.takeboard.web"
TEAM_ID = "TEAM123456"
KEY_ID = "KEY1234567"
REDIRECT_URI = "https://testserver/api/v1/auth/apple/callback"
SUBJECT = "subject-1"
NONCE = "raw-nonce"
MAX_CLIENT_SECRET_LIFETIME_SECONDS = 15_777_000

SIGNING_KEY = rsa.generate_private_key(65537, 2048)
DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())


def encode_pem(private_key):
    encoding = (serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    return private_key.private_bytes(*encoding).decode()


def create_identity_token(*, key=SIGNING_KEY, key_id="key-1", algorithm="RS256", **overrides):
    claims = {
        "iss": ISSUER,
        "aud": CLIENT_ID,
        "exp": int(time.time()) + 600,
        "sub": SUBJECT,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "Lena@example.test",
        "email_verified": "true",
        **overrides,
    }
    claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(claims, key and jwt.Key.load(key, algorithm), algorithm, headers={"kid": key_id})


class AppleServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), AppleRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.authorized_subjects = set()
        self.subjects_by_code = {}
        self.subjects_by_refresh_token = {}
        # The number of requests to a path that are still to be answered with 503.
        self.failure_counts = {}

    def authorize(self, subject=SUBJECT):
        """Record the user's consent, and return a single-use authorization code."""
        code = secrets.token_hex()
        self.subjects_by_code[code] = subject
        self.authorized_subjects.add(subject)
        return code

    def create_response(self, path, form):
        """Return the status code and the JSON body, if any."""
        if self.failure_counts.get(path):
            self.failure_counts[path] -= 1
            return 503, None
        if path == "/auth/keys":
            public_key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
            return 200, {"keys": [{**public_key, "kid": "key-1", "use": "sig", "alg": "RS256"}]}
        if not _is_valid_client(form):
            return 400, {"error": "invalid_client"}
        return {"/auth/token": self._exchange_code, "/auth/revoke": self._revoke_token}[path](form)

    def _exchange_code(self, form):
        if form["grant_type"] != "authorization_code":
            return 400, {"error": "unsupported_grant_type"}
        subject = self.subjects_by_code.pop(form["code"], None)
        if subject is None or form["redirect_uri"] != REDIRECT_URI:
            return 400, {"error": "invalid_grant"}
        refresh_token = secrets.token_hex()
        self.subjects_by_refresh_token[refresh_token] = subject
        return 200, {"refresh_token": refresh_token, "id_token": create_identity_token(sub=subject)}

    def _revoke_token(self, form):
        if form["token_type_hint"] != "refresh_token":
            return 400, {"error": "invalid_request"}
        self.authorized_subjects.discard(self.subjects_by_refresh_token.pop(form["token"], None))
        return 200, None


class AppleRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self._respond({})

    def do_POST(self):
        assert self.headers["Content-Type"] == "application/x-www-form-urlencoded"
        self._respond(dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode())))

    def _respond(self, form):
        status_code, body = self.server.create_response(self.path, form)
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode() if body else b"")


def _is_valid_client(form):
    try:
        secret = jwt.decode_complete(
            form["client_secret"],
            jwt.Key.load(DEVELOPER_KEY.public_key(), "ES256"),
            issuer=TEAM_ID,
            audience=ISSUER,
            subject=CLIENT_ID,
            options={"require": ["iat", "exp", "sub"]},
        )
    except jwt.PyJWTError:
        return False
    is_short_lived = secret["payload"]["exp"] <= time.time() + MAX_CLIENT_SECRET_LIFETIME_SECONDS
    return is_short_lived and (form["client_id"], secret["header"]["kid"]) == (CLIENT_ID, KEY_ID)
