from cropkin.accounts.models import Provider
from dev.fake_identity_providers import build_claims, sign_claims
from dev.routes import find_code

EMAIL = "grower@example.com"


def build_identity_claims(provider="apple", **claims):
    defaults = {"sub": "subject-1", "email": EMAIL, "email_verified": True}
    return build_claims(Provider(provider), **defaults | claims)


def build_oauth_body(provider="apple", **claims):
    token = sign_claims(build_identity_claims(provider, **claims))
    return {"provider": provider, "identityToken": token}


def build_bearer_header(auth_response):
    return {"Authorization": f"Bearer {auth_response.json()['token']}"}


def get_user_id(auth_response):
    return auth_response.json()["user"]["id"]


def get_latest_code(services):
    return find_code(services.mail_sender.outbox[-1])


def build_incorrect_code(code):
    return "111111" if code == "000000" else "000000"
