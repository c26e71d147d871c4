import nh3

EDITOR_TAGS = {"p", "br", "strong", "em", "u", "h3", "ul", "ol", "li"}

_cleaner = nh3.Cleaner(tags=EDITOR_TAGS, attributes={"*": set()})


def sanitize_rich_text(html: str) -> str:
    """Keeps only the editor's elements, without attributes."""
    return _cleaner.clean(html)
