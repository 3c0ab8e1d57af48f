"""Marks the text in a CSV cell that a spreadsheet would evaluate or convert."""

import re

TEXT_MARKER = "'"
FORMULA_START = r"""['"]*[-=+@]"""
MONTH = (
    r"(?:jan(?:uary|v|vier)?|feb(?:ruary)?|f[eé]v(?:r|rier)?|mar(?:ch|s)?|a[pv]r(?:il)?|ma[iy]"
    r"|june?|juin|july?|juil(?:let)?|aug(?:ust)?|ao[uû]t|sept?|oct|nov|d[eé]c"
    r"|(?:septem|octo|novem|d[eé]cem)b(?:er|re))\.?"
)
CONVERTIBLE_VALUES = [
    # 3/4, 007, 1E5, .5, (3), $5, 5 € and 1 pm, but not an integer that is displayed as written.
    r"(?![1-9]\d{0,10}$)\(?(?:[$€£]\s?)?[.,]?\d[-\d/:.,%e\s]*(?:[$€£]|[ap]m?)?\)?",
    rf"\d{{1,4}}[-/ ]?{MONTH}[-/, \d]*",
    rf"{MONTH}[-/ ]?\d[-/, \d]*",
    r"true|false|vrai|faux",
    r"#(?:n/a|[a-z/0]+[!?])",
]
# Text that already has markers gets one more, so that unescape_cell_text restores it.
CONVERTIBLE_TEXT = re.compile(
    rf"'*(?:[-=+@\t\r]|(?:{'|'.join(CONVERTIBLE_VALUES)})$)", re.IGNORECASE
)
# A spreadsheet that expects another delimiter ignores the quotes, and starts a cell after these.
CELL_BOUNDARY = r"(?<=[,;\t\r\n])"
INNER_FORMULA = re.compile(rf"{CELL_BOUNDARY}(?={FORMULA_START})")
INNER_MARKER = re.compile(rf"{CELL_BOUNDARY}{TEXT_MARKER}(?={FORMULA_START})")


def escape_cell_text(text: str) -> str:
    text = INNER_FORMULA.sub(TEXT_MARKER, text)
    return TEXT_MARKER + text if CONVERTIBLE_TEXT.match(text) else text


def unescape_cell_text(text: str) -> str:
    if TEXT_MARKER not in text:
        return text
    is_marked = text.startswith(TEXT_MARKER) and CONVERTIBLE_TEXT.match(text)
    return INNER_MARKER.sub("", text[1:] if is_marked else text)
