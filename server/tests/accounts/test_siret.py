import pytest

from tests.responses import get_field_errors


@pytest.mark.parametrize(
    ("siret", "expected"), [("123 456\u00a0789 00012", "12345678900012"), ("", None), (None, None)]
)
async def test_stores_a_siret_without_spaces(create_grower, siret, expected):
    grower = await create_grower(siret="0" * 14)

    assert (await grower.patch_json("/me", {"siret": siret}))["siret"] == expected


@pytest.mark.parametrize("siret", ["123456789", "1234567890001A", "123456789000123"])
async def test_refuses_a_siret_that_is_not_14_digits(grower, siret):
    response = await grower.patch("/me", json={"siret": siret})

    assert get_field_errors(response) == {"siret": "invalid_siret"}
