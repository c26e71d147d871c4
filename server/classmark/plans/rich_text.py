import html
import re

import nh3

EDITOR_TAGS = {"p", "br", "strong", "em", "u", "h3", "ul", "ol", "li"}
# A closing tag, a tag with an attribute or a line break; "a<b and c>d" is none of these.
MARKUP_PATTERN = re.compile(r"</\w+\s*>|<\w+[\s/][^<>]*=|<br\s*/?>", re.IGNORECASE)

_cleaner = nh3.Cleaner(tags=EDITOR_TAGS, attributes={"*": set()})
_tag_remover = nh3.Cleaner(tags=set())


def sanitize_rich_text(rich_text: str) -> str:
    """Keeps only the editor's elements, without attributes."""
    return _cleaner.clean(rich_text)


def convert_text_to_html(text: str) -> str:
    """Escapes `text`, after removing any markup that it contains."""
    text = text.replace("\x00", "")
    has_markup = MARKUP_PATTERN.search(text)
    return (_tag_remover.clean(text) if has_markup else html.escape(text, quote=False)).strip()
