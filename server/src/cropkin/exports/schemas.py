from typing import Annotated

from pydantic import Field

from cropkin.activities.schemas import ActivityFilters, PlotAndDateFilters
from cropkin.catalog.schemas import Language
from cropkin.core.schemas import Note

ExportLanguage = Annotated[
    Language | None, Field(description="Sets headers and separators. Defaults to the account's.")
]


class LogbookExportQuery(ActivityFilters):
    query: Note = Field(
        default="", description="Each word must occur in the crop, plot, variety, product or note."
    )
    language: ExportLanguage = None


class RegisterExportQuery(PlotAndDateFilters):
    language: ExportLanguage = None
