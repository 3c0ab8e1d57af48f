import tomllib
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal

from fastapi import Header
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from cropkin.catalog.schemas import Language
from cropkin.core import limits
from cropkin.routers.dependencies import AppSettings

PAGE_DIRECTORY = Path(__file__).parent
TEXTS_BY_LANGUAGE = tomllib.loads((PAGE_DIRECTORY / "texts.toml").read_text(encoding="utf-8"))
RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; "
        "frame-ancestors 'none'; base-uri 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

Step = Literal["email", "code", "deleted", "no_account"]

template_environment = Environment(
    loader=FileSystemLoader(PAGE_DIRECTORY), autoescape=True, undefined=StrictUndefined
)


class DeletionPage:
    """A dependency. Its language is the lang query parameter, else the browser's first."""

    def __init__(
        self, settings: AppSettings, lang: str = "", accept_language: Annotated[str, Header()] = ""
    ) -> None:
        is_french = (lang or accept_language).lower().startswith(Language.FRENCH)
        self.language = Language.FRENCH if is_french else Language.ENGLISH
        self.contact_email = settings.contact_email

    def render_step(
        self,
        step: Step,
        *,
        email: str = "",
        error_code: str | None = None,
        status: HTTPStatus = HTTPStatus.OK,
    ) -> HTMLResponse:
        html = template_environment.get_template("page.html").render(
            step=step,
            email=email,
            error_code=error_code,
            language=self.language,
            texts=TEXTS_BY_LANGUAGE[self.language],
            contact_email=self.contact_email,
            code_length=limits.CODE_LENGTH,
            code_minutes=limits.CODE_LIFETIME_MINUTES,
        )
        return HTMLResponse(html, status, RESPONSE_HEADERS)
