"""Keeps exported text from being evaluated or converted by a spreadsheet, reversibly."""

import re

# A formula, or a number or date other than a short integer, which is displayed unchanged.
# Apostrophes before either are matched too, so that unescaping removes only the added one.
UNSAFE_PATTERN = re.compile(r"'*(?:[=+\-@\t\r]|(?!(?:0|[1-9]\d{0,10})$)\d[\d.,:/%E-]*$)")
TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')


def escape_cell(text: str) -> str:
    return f"'{text}" if UNSAFE_PATTERN.match(text) else text


def unescape_cell(cell: str) -> str:
    """Reverses `escape_cell`, and the `="text"` form that Goodreads uses for the same purpose."""
    if match := TEXT_FORMULA_PATTERN.fullmatch(cell):
        return match[1].strip()
    return cell[1:] if cell.startswith("'") and UNSAFE_PATTERN.match(cell, 1) else cell
