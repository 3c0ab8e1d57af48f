from io import BytesIO
from uuid import uuid4

from httpx import AsyncClient
from PIL import Image

from cropkin.accounts.models import User
from cropkin.community.group_catalog import get_group_id

TOMATO_GROUP_ID = str(get_group_id("crop", "tomato"))
BRITTANY_GROUP_ID = str(get_group_id("region", "FR-BRE"))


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


def build_post_body(**fields):
    return {"id": str(uuid4()), "text": "First crate.", "groupIds": [TOMATO_GROUP_ID]} | fields


def build_comment_body(post, **fields):
    return {"id": str(uuid4()), "postId": post["id"], "text": "Which variety?"} | fields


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

    async def list_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def send_command(self, method, path, body=None):
        response = await self.request(method, path, json=body)
        assert response.is_success, response.text

    async def join_group(self, group_id=TOMATO_GROUP_ID):
        await self.send_command("PUT", f"/groups/{group_id}/membership")

    async def create_post(self, **fields):
        """Also joins the groups of the post."""
        body = build_post_body(**fields)
        for group_id in body["groupIds"]:
            await self.join_group(group_id)
        return await self.post_json("/posts", body)

    async def create_comment(self, post, **fields):
        return await self.post_json("/comments", build_comment_body(post, **fields))

    async def get_post(self, post):
        return await self.get_json(f"/posts/{post['id']}")

    async def like_post(self, post):
        await self.send_command("PUT", f"/posts/{post['id']}/like")

    async def report_post(self, post, reason="spam"):
        await self.send_command("POST", f"/posts/{post['id']}/report", {"reason": reason})

    async def moderate_post(self, post, action):
        await self.send_command("POST", f"/moderation/{post['id']}", {"action": action})

    async def suspend_user(self, grower):
        await self.send_command("PUT", f"/moderation/suspensions/{grower.user.id}")

    async def follow_user(self, grower):
        await self.send_command("PUT", f"/users/{grower.user.id}/follow")

    async def block_user(self, grower):
        await self.send_command("PUT", f"/users/{grower.user.id}/block")

    async def create_plot(self, **fields):
        return await self.post_json("/plots", build_plot_body(**fields))

    async def create_activity(self, plot, **fields):
        return await self.post_json("/activities", build_activity_body(plot, **fields))

    async def upload_photo(self, content=None):
        files = {"files": ("photo.jpg", content or build_jpeg())}
        response = await self.post("/media", files=files)
        assert response.is_success, response.text
        return response.json()["urls"][0]
