import json
from dataclasses import dataclass, field
from urllib.parse import parse_qs, urlsplit

from stdnum import ean

from tests.support.stub_server import StubResponse

ISBN = "9780142410370"
OTHER_ISBN = "9780064400558"


def build_isbn(index):
    digits = f"97812{index:07d}"
    return digits + ean.calc_check_digit(digits)


def build_edition(**values):
    """Has the shape of a `jscmd=data` record, as openlibrary/plugins/books/dynlinks.py makes it.

    That code drops every empty value, which `values` does here with None.
    """
    edition = {
        "url": "https://openlibrary.org/books/OL1M/Matilda",
        "key": "/books/OL1M",
        "title": "Matilda",
        "authors": [
            {"url": "https://openlibrary.org/authors/OL1A/Roald_Dahl", "name": "Roald Dahl"}
        ],
        "number_of_pages": 240,
        "by_statement": "Roald Dahl ; illustrated by Quentin Blake.",
        "identifiers": {"isbn_10": ["0142410373"], "openlibrary": ["OL1M"]},
        "classifications": {"dewey_decimal_class": ["[Fic]"]},
        "publishers": [{"name": "Puffin Books"}],
        "publish_date": "2007",
        "subjects": [{"name": "Schools", "url": "https://openlibrary.org/subjects/schools"}],
        "ebooks": [{"availability": "borrow", "formats": {}, "checkedout": False}],
        **values,
    }
    return {name: value for name, value in edition.items() if value}


@dataclass
class LookupStub:
    url: str = ""
    editions: dict = field(default_factory=dict)
    """Keyed by the ISBN-10 or ISBN-13 that the service knows."""
    responses: dict = field(default_factory=dict)
    """Fixed responses by path. They take precedence over `editions`."""
    failures: dict = field(default_factory=dict)
    """Responses by ISBN. A request that names one of these fails as a whole."""
    paths: list = field(default_factory=list)
    user_agent: str = ""

    def build_response(self, path, headers):
        url = urlsplit(path)
        self.paths.append(url.path)
        self.user_agent = headers["User-Agent"]
        if url.path in self.responses:
            return self.responses[url.path]
        query = parse_qs(url.query)
        if url.path != "/api/books.json" or query["jscmd"] != ["data"]:
            return StubResponse(status=404)
        isbns = {key.removeprefix("ISBN:") for key in query["bibkeys"][0].split(",")}
        if failing_isbns := isbns & self.failures.keys():
            return self.failures[failing_isbns.pop()]
        reply = {f"ISBN:{isbn}": self.editions[isbn] for isbn in isbns & self.editions.keys()}
        return StubResponse(json.dumps(reply).encode())


def create_pending_book(user, isbn=ISBN, **values):
    return user.create("books", **{"title": isbn, "isbn": isbn, "isLookupPending": True, **values})


def list_enqueued_tasks(redis):
    return [json.loads(message)["headers"]["task"] for message in redis.lrange("celery", 0, -1)]
