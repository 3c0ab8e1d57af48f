"""The production API entry: uvicorn cropkin.main:app"""

from cropkin.app import create_app
from cropkin.core.settings import Settings

app = create_app(Settings())
