"""Resolves the plot names of a file to existing plots or to plots to create."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from uuid import UUID, uuid4

from cropkin.core import limits
from cropkin.core.schemas import SMALLEST_QUANTITY
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.options import ImportField
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.readers.measures import MeasureReader
from cropkin.imports.rows import Row
from cropkin.imports.schemas import QuestionKind, QuestionStatus
from cropkin.imports.vocabulary import normalize_keyword
from cropkin.plots.models import Plot


@dataclass(frozen=True)
class NewPlot:
    id: UUID
    name: str
    # None until the `plot` question is answered.
    area_m2: Decimal | None


class PlotResolver:
    def __init__(self, cells: CellReader, plots: Sequence[Plot]) -> None:
        """Among plots with the same name, the first is used."""
        self.questions = cells.questions
        self.existing_ids = {normalize_keyword(plot.name): plot.id for plot in reversed(plots)}
        self.names_by_id = {plot.id: plot.name for plot in plots}
        self.choices = {normalize_keyword(item.name): item for item in cells.options.plots}
        self.normalize_keyword = cache(normalize_keyword)
        self.new_plots: dict[str, NewPlot] = {}

    def build_new_plot(
        self, row: Row, name: str, chosen_area_m2: Decimal | None, measures: MeasureReader
    ) -> NewPlot:
        if len(self.new_plots) >= limits.MAX_IMPORT_NEW_NAMES:
            raise RowError(RowErrorCode.TOO_MANY_NAMES, ImportField.PLOT)
        area_m2 = chosen_area_m2 or measures.read_area_m2(row, ImportField.PLOT_AREA)
        if area_m2 is not None and not SMALLEST_QUANTITY <= area_m2 <= limits.MAX_NUMBER:
            raise RowError(RowErrorCode.OUT_OF_RANGE, ImportField.PLOT_AREA)
        return NewPlot(uuid4(), name, area_m2)

    def resolve_plot_id(self, row: Row, name: str, measures: MeasureReader) -> UUID:
        key = self.normalize_keyword(name)
        choice = self.choices.get(key)
        if choice and choice.plot_id:
            self.questions.record_question(
                row, QuestionKind.PLOT, QuestionStatus.ANSWERED, subject=choice.name
            )
            return choice.plot_id
        if key in self.existing_ids:
            return self.existing_ids[key]

        if key not in self.new_plots:
            chosen_area_m2 = choice.area_m2 if choice else None
            self.new_plots[key] = self.build_new_plot(row, name, chosen_area_m2, measures)
        plot = self.new_plots[key]
        self.names_by_id[plot.id] = plot.name
        if choice or plot.area_m2 is None:
            status = QuestionStatus.ANSWERED if choice else QuestionStatus.REQUIRED
            self.questions.record_question(row, QuestionKind.PLOT, status, subject=plot.name)
        return plot.id
