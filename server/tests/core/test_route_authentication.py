import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /config",
    "GET /confirm-deletion",
    "GET /delete-account",
    "GET /health",
    "GET /live",
    "GET /openapi.json",
    "POST /auth/code",
    "POST /auth/code/verify",
    "POST /auth/login",
    "POST /auth/oauth",
    "POST /auth/signup",
    "POST /confirm-deletion",
    "POST /delete-account",
    "WS /live",
}


async def find_unauthenticated_routes(app, client, headers):
    """A WebSocket route takes no bearer header, so it is always returned, as "WS /path"."""
    route_names = set()
    for route in iter_route_contexts(app.routes):
        if route.methods is None:
            route_names.add(f"WS {route.path}")
            continue
        path = re.sub(r"\{.+?\}", str(uuid4()), route.path)
        for method in route.methods - {"HEAD"}:
            if (await client.request(method, path, headers=headers)).status_code != 401:
                route_names.add(f"{method} {route.path}")
    return route_names


async def test_only_public_routes_accept_a_request_without_a_token(app, anonymous_client):
    assert await find_unauthenticated_routes(app, anonymous_client, {}) == PUBLIC_ROUTES


async def test_only_public_routes_and_sign_out_accept_an_unknown_token(app, anonymous_client):
    headers = {"Authorization": "Bearer unknown"}

    route_names = await find_unauthenticated_routes(app, anonymous_client, headers)

    assert route_names == PUBLIC_ROUTES | {"POST /auth/logout"}
