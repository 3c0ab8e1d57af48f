from io import BytesIO
from uuid import uuid4

from httpx import AsyncClient
from PIL import Image

from cropkin.accounts.models import User


def build_user(**columns):
    defaults = {
        "email": f"{uuid4()}@example.com",
        "display_name": "Hillside Garden",
        "region_code": "FR-BRE",
        "time_zone": "Europe/Paris",
    }
    return User(**defaults | columns)


def build_credentials(**fields):
    return {"email": "grower@example.com", "password": "sow thinly in drills"} | fields


def build_plot_body(**fields):
    return {
        "id": str(uuid4()),
        "name": "Kitchen garden",
        "kind": "vegetable_garden",
        "areaM2": 100,
        "centroid": {"lat": 48.1, "lng": -1.7},
        "crops": ["tomato"],
    } | fields


def build_activity_body(plot, **fields):
    return {
        "id": str(uuid4()),
        "plotId": plot["id"],
        "crop": "tomato",
        "type": "harvest",
        "at": "2026-07-14T09:40:00+02:00",
        "quantity": 4.2,
        "unit": "kg",
    } | fields


def build_jpeg(size=(400, 300), **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, "green").save(buffer, "JPEG", **save_options)
    return buffer.getvalue()


class Grower(AsyncClient):
    """An HTTP client signed in as user, with shortcuts for the arrange step of a test."""

    def __init__(self, user, token, **client_options):
        super().__init__(headers={"Authorization": f"Bearer {token}"}, **client_options)
        self.user = user
        self.token = token

    async def get_json(self, path, **params):
        response = await self.get(path, params=params)
        assert response.is_success, response.text
        return response.json()

    async def post_json(self, path, body):
        response = await self.post(path, json=body)
        assert response.is_success, response.text
        return response.json()

    async def patch_json(self, path, body):
        response = await self.patch(path, json=body)
        assert response.is_success, response.text
        return response.json()

    async def create_plot(self, **fields):
        return await self.post_json("/plots", build_plot_body(**fields))

    async def create_activity(self, plot, **fields):
        return await self.post_json("/activities", build_activity_body(plot, **fields))

    async def upload_photo(self, content=None):
        files = {"files": ("photo.jpg", content or build_jpeg())}
        response = await self.post("/media", files=files)
        assert response.is_success, response.text
        return response.json()["urls"][0]
