"""Reduces responses to the values that tests compare."""


def get_error(response):
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    """Return the error codes of a 422 response by field."""
    assert response.status_code == 422, response.text
    return {item["field"]: item["code"] for item in response.json()["fields"]}


def get_ids(records):
    return [record["id"] for record in records]
