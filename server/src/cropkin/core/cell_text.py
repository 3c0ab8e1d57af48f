"""Marks the text in a CSV cell that a spreadsheet would evaluate or convert."""

import re

TEXT_MARKER = "'"
# A formula, or digits that would become a date or another number: 3/4, 007, 1E5. Text that
# already starts with markers gets one more, so that unescape_cell_text restores it.
CONVERTIBLE_TEXT = re.compile(r"'*(?:[-=+@\t\r]|(?![1-9]\d{0,10}$)\d[-\d/:.,%eE ]*$)")


def escape_cell_text(text: str) -> str:
    return TEXT_MARKER + text if CONVERTIBLE_TEXT.match(text) else text


def unescape_cell_text(text: str) -> str:
    return text[1:] if text.startswith(TEXT_MARKER) and CONVERTIBLE_TEXT.match(text) else text
