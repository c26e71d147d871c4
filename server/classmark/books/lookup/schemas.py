from classmark.core.schemas import ApiModel


class BookDetails(ApiModel):
    title: str
    author: str | None


class LookupResult(BookDetails):
    cover_url: str | None


LookupResults = dict[str, LookupResult | None]
"""Keyed by ISBN-13. None is a definite miss; an ISBN without a definite answer has no key."""
