"""Writes openapi.json, from which the app's client and input limits are generated."""

import json

from cropkin.core import limits
from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY


def export_openapi() -> None:
    document = create_dev_app().openapi()
    document["x-limits"] = {name: value for name, value in vars(limits).items() if name.isupper()}
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
