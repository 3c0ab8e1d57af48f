from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from cropkin.core import limits
from cropkin.core.schemas import Schema

PhotoUrl = Annotated[str, Field(pattern=r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
PhotoUrls = Annotated[
    list[PhotoUrl],
    Field(max_length=limits.MAX_PHOTOS),
    AfterValidator(lambda urls: list(dict.fromkeys(urls))),
]


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class UploadResponse(Schema):
    urls: list[str]
