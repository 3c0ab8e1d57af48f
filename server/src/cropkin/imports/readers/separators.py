from functools import cached_property

from cropkin.imports.headers import find_quantity_unit
from cropkin.imports.numbers import is_ambiguous_number, list_readings, split_amount
from cropkin.imports.options import DecimalSeparator, ImportField, ImportOptions, ImportUnit
from cropkin.imports.questions import QuestionLog
from cropkin.imports.rows import Row
from cropkin.imports.schemas import QuestionKind
from cropkin.imports.table import Table
from cropkin.imports.vocabulary import UNITS_BY_KEYWORD, normalize_keyword

DECIMAL_FIELDS = [
    ImportField.QUANTITY,
    ImportField.OUNCES,
    ImportField.LABOR,
    ImportField.COST,
    ImportField.SALE_PRICE,
    ImportField.PLOT_AREA,
    ImportField.TREATED_AREA,
]
# Excel writes semicolons in the locales that have a decimal comma.
SEPARATORS_BY_DELIMITER = {",": DecimalSeparator.POINT, ";": DecimalSeparator.COMMA}
# In these units, 1,250 is more often in the thousands than precise to three decimals.
SMALL_UNITS = {ImportUnit.GRAM, ImportUnit.MILLILITER}


class SeparatorResolver:
    """Selects the decimal separator of a number that has two readings, such as 1,500 or 1.500."""

    def __init__(self, table: Table, options: ImportOptions, questions: QuestionLog) -> None:
        self.table = table
        self.options = options
        self.questions = questions
        self.header_units = {
            index: find_quantity_unit(header)
            for index, header in table.get_headers(ImportField.QUANTITY).items()
        }

    @cached_property
    def number_texts(self) -> set[str]:
        return {
            number_text
            for field in DECIMAL_FIELDS
            for cell in self.table.collect_cells(field)
            if isinstance(cell, str)
            for number_text, _ in split_amount(normalize_keyword(cell))
        }

    @cached_property
    def proven_separators(self) -> set[DecimalSeparator]:
        """The separators of the numbers that have one reading, such as 1,5."""
        all_readings = map(list_readings, self.number_texts)
        return {next(iter(readings)) for readings in all_readings if len(readings) == 1}

    @cached_property
    def has_ambiguous_comma(self) -> bool:
        return any("," in text and is_ambiguous_number(text) for text in self.number_texts)

    def has_small_unit(self, row: Row, index: int, unit_keyword: str) -> bool:
        if index not in self.header_units:
            return False
        keyword = unit_keyword or str(self.table.get_cell(row, ImportField.UNIT)).lower()
        unit = UNITS_BY_KEYWORD.get(keyword) or self.header_units[index]
        return (unit or self.options.default_unit) in SMALL_UNITS

    def infer_separator(self, number_text: str, *, has_small_unit: bool) -> DecimalSeparator | None:
        usual_separator = SEPARATORS_BY_DELIMITER.get(self.table.sheet.delimiter or "")
        separator = DecimalSeparator.COMMA if "," in number_text else DecimalSeparator.POINT
        if self.proven_separators == {separator}:
            return separator
        if (
            separator is DecimalSeparator.COMMA
            and has_small_unit
            and not self.table.is_logbook_export
        ):
            is_grouped = self.proven_separators == {usual_separator}
            return DecimalSeparator.POINT if is_grouped else None
        return separator if usual_separator is separator and not self.proven_separators else None

    def resolve_separator(
        self, row: Row, index: int, number_text: str, unit_keyword: str
    ) -> DecimalSeparator:
        # Neither English nor French groups with points, so the question is about the commas.
        if "." in number_text and self.has_ambiguous_comma:
            return DecimalSeparator.POINT
        has_small_unit = self.has_small_unit(row, index, unit_keyword)
        return self.questions.confirm_inference(
            row,
            QuestionKind.DECIMAL_SEPARATOR,
            self.options.decimal_separator,
            inferred=self.infer_separator(number_text, has_small_unit=has_small_unit),
            placeholder=DecimalSeparator.POINT,
            sample=number_text,
        )
