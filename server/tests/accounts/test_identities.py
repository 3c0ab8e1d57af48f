import asyncio

import pytest

from tests.accounts.factories import EMAIL, get_user_id
from tests.responses import get_error


async def test_a_subject_keeps_its_account_when_its_email_changes(sign_in_with_provider):
    first_response = await sign_in_with_provider()

    response = await sign_in_with_provider(email="renamed@example.com")

    assert get_user_id(response) == get_user_id(first_response)


async def test_equal_subjects_of_two_providers_are_two_accounts(sign_in_with_provider):
    apple_response = await sign_in_with_provider("apple", email=None)

    response = await sign_in_with_provider("google", email=None)

    assert get_user_id(response) != get_user_id(apple_response)


async def test_concurrent_first_sign_ins_share_one_account(sign_in_with_provider):
    responses = await asyncio.gather(*(sign_in_with_provider(email=None) for _ in range(4)))

    assert len(set(map(get_user_id, responses))) == 1


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email": EMAIL, "email_verified": True}),
        ("apple", {"email": EMAIL.upper(), "email_verified": "true"}),
        ("google", {"email": "grower@gmail.com", "email_verified": None}),
        ("google", {"email": EMAIL, "email_verified": True, "hd": "example.com"}),
    ],
)
async def test_an_authoritative_email_claim_links_to_its_account(
    sign_in_with_provider, create_grower, provider, claims
):
    grower = await create_grower(email=claims["email"].lower())

    response = await sign_in_with_provider(provider, **claims)

    assert get_user_id(response) == str(grower.user.id)


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {"email_verified": None}),
        ("google", {"email_verified": False, "hd": "example.com"}),
    ],
)
async def test_an_unverified_email_claim_gets_a_separate_account_without_an_email(
    sign_in_with_provider, create_grower, provider, claims
):
    grower = await create_grower(email=EMAIL)

    response = await sign_in_with_provider(provider, **claims)

    assert get_user_id(response) != str(grower.user.id)
    assert response.json()["user"]["email"] is None


async def test_a_verified_but_not_authoritative_claim_with_an_account_is_refused(
    sign_in_with_provider, create_grower
):
    await create_grower(email=EMAIL)

    response = await sign_in_with_provider("google", email_verified=True)

    assert get_error(response) == (409, "email_taken")


async def test_the_name_of_a_first_apple_sign_in_is_kept(sign_in_with_provider):
    await sign_in_with_provider(fields={"displayName": "Hillside Garden"})

    response = await sign_in_with_provider()

    assert response.json()["user"]["displayName"] == "Hillside Garden"


async def test_a_long_google_name_is_truncated(sign_in_with_provider):
    response = await sign_in_with_provider("google", name="x" * 80)

    assert response.json()["user"]["displayName"] == "x" * 60


async def test_linking_keeps_the_name_and_language(sign_in_with_provider, create_grower):
    await create_grower(email=EMAIL, display_name="Allotment 12", language="fr")

    response = await sign_in_with_provider(fields={"displayName": "Other", "language": "en"})

    user = response.json()["user"]
    assert (user["displayName"], user["language"]) == ("Allotment 12", "fr")
