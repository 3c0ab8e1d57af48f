import re
from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import MISSING, AfterValidator, BeforeValidator, EmailStr, Field
from pydantic_core import PydanticCustomError

from cropkin.accounts.models import Provider, SkillLevel, UnitSystem
from cropkin.catalog.schemas import Language, Region
from cropkin.catalog.service import load_regions
from cropkin.core import limits
from cropkin.core.schemas import Latitude, Longitude, Name, Note, Schema

MAX_CREDENTIAL_LENGTH = 8_192
MAX_PUSH_TOKEN_LENGTH = 1_024


@cache
def load_time_zones() -> set[str]:
    # "localtime" differs between hosts, and "Factory" is a placeholder.
    return available_timezones() - {"localtime", "Factory"}


def validate_password_size(password: str) -> str:
    if len(password.encode()) > limits.MAX_PASSWORD_BYTES:
        raise PydanticCustomError(
            "password_too_long",
            "password exceeds {max_bytes} bytes",
            {"max_bytes": limits.MAX_PASSWORD_BYTES},
        )
    return password


def validate_region_code(region_code: str) -> str:
    normalized_code = region_code.upper()
    if normalized_code not in load_regions():
        raise PydanticCustomError("unknown_region", "regionCode is not a known ISO 3166-2 code")
    return normalized_code


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in load_time_zones():
        raise PydanticCustomError("unknown_time_zone", "timeZone is not an IANA time zone name")
    return time_zone


def normalize_email(email: str) -> str:
    # A mail header would decode it to another address, or to line breaks.
    if "=?" in email:
        raise ValueError("email contains an RFC 2047 encoded word")
    return email.lower()


def remove_code_separators(code: object) -> object:
    return re.sub(r"[\s-]", "", code) if isinstance(code, str) else code


def normalize_siret(siret: str | None) -> str | None:
    digits = "".join((siret or "").split())
    if digits and not re.fullmatch(rf"[0-9]{{{limits.SIRET_LENGTH}}}", digits):
        raise PydanticCustomError(
            "invalid_siret", "siret must have {length} digits", {"length": limits.SIRET_LENGTH}
        )
    return digits or None


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
Code = Annotated[
    str,
    Field(pattern=rf"^[0-9]{{{limits.CODE_LENGTH}}}$"),
    BeforeValidator(remove_code_separators),
]
ProviderCredential = Annotated[str, Field(min_length=1, max_length=MAX_CREDENTIAL_LENGTH)]
NewPassword = Annotated[
    str, Field(min_length=limits.MIN_PASSWORD_LENGTH), AfterValidator(validate_password_size)
]
RegionCode = Annotated[Name, AfterValidator(validate_region_code)]
CropNames = Annotated[list[Name], Field(max_length=limits.MAX_CROPS)]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword


class SignInRequest(Schema):
    email: Email
    password: str = Field(min_length=1)


class CodeRequest(Schema):
    email: Email
    language: Language | None = Field(default=None, description="Defaults to the account's.")


class CodeSubmission(Schema):
    email: Email
    code: Code


class CodeSignInRequest(CodeSubmission):
    language: Language = Field(default=Language.ENGLISH, description="Used for a new account.")


class ProviderSignInRequest(Schema):
    provider: Provider
    identity_token: ProviderCredential
    nonce: ProviderCredential | None = Field(
        default=None, description="The value whose SHA-256 hex digest the app passed to Apple."
    )
    authorization_code: ProviderCredential | None = Field(
        default=None, description="Apple's code, needed to revoke access on account deletion."
    )
    display_name: Note | None = Field(
        default=None, description="The name that Apple gives the app on the first sign-in only."
    )
    language: Language = Field(default=Language.ENGLISH, description="Used for a new account.")


class PasswordChange(Schema):
    current_password: str | None = Field(default=None, max_length=MAX_CREDENTIAL_LENGTH)
    new_password: NewPassword


class AccountSecurity(Schema):
    providers: list[Provider]
    other_session_count: int
    is_current_password_required: bool


class AppConfig(Schema):
    providers: list[Provider]
    google_web_client_id: str | None
    google_ios_client_id: str | None
    contact_email: str


class UserUpdate(Schema):
    display_name: Name | MISSING = MISSING
    skill_level: SkillLevel | MISSING = MISSING
    region_code: RegionCode | MISSING = MISSING
    crop_types: CropNames | MISSING = MISSING
    home_lat: Latitude | None = None
    home_lng: Longitude | None = None
    time_zone: Annotated[Name, AfterValidator(validate_time_zone)] | MISSING = MISSING
    language: Language | MISSING = MISSING
    unit_system: UnitSystem | MISSING = MISSING
    peer_comparison_opt_in: bool | MISSING = MISSING
    siret: Annotated[str | None, AfterValidator(normalize_siret)] = None
    is_organic: bool | MISSING = MISSING
    push_token: str | None = Field(
        default=None,
        max_length=MAX_PUSH_TOKEN_LENGTH,
        pattern=r"^[!-~]+$",
        exclude=True,
        description="Of this session's phone. Null removes it.",
    )


class UserResponse(Schema):
    id: UUID
    email: str | None
    has_password: bool
    display_name: str
    skill_level: SkillLevel
    region_code: str | None
    region: Region | None
    crop_types: list[str]
    home_lat: float | None
    home_lng: float | None
    time_zone: str
    language: Language
    unit_system: UnitSystem
    peer_comparison_opt_in: bool
    siret: str | None
    is_organic: bool
    is_moderator: bool
    push_token: str | MISSING | None = Field(
        default=MISSING, description="Only in the response to the request that sets it."
    )
    created_at: datetime
    deletion_requested_at: datetime | None


class AuthResponse(Schema):
    token: str
    user: UserResponse
