import pytest

from cropkin.core.cell_text import escape_cell_text, unescape_cell_text

CONVERTIBLE_TEXTS = ["Mar 3", "5 juin", "1 pm", ".5", "(3)", "$5", "5 €", "TRUE", "vrai", "#N/A"]


@pytest.mark.parametrize("text", CONVERTIBLE_TEXTS)
def test_marks_convertible_text(text):
    assert escape_cell_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["2100123", "10-15 cm", "Bed 3", "Market 2", "#1", "a, -2"])
def test_keeps_other_text(text):
    assert escape_cell_text(text) == text


@pytest.mark.parametrize("boundary", [";", ",", "\n", "\t"])
def test_marks_a_formula_after_a_possible_cell_boundary(boundary):
    assert escape_cell_text(f"x{boundary}=1+1") == f"x{boundary}'=1+1"


@pytest.mark.parametrize("text", [*CONVERTIBLE_TEXTS, "x;=1", "x;'=1", "- a\n- b", "'TRUE", "1,-2"])
def test_unescape_restores_the_text(text):
    assert unescape_cell_text(escape_cell_text(text)) == text
