from http import HTTPStatus
from typing import Any

# The OpenAPI description of a create request whose record has since been deleted.
DELETED_ON_REPLAY: dict[int | str, dict[str, Any]] = {
    HTTPStatus.NO_CONTENT.value: {"description": "The id belongs to a deleted record"}
}
