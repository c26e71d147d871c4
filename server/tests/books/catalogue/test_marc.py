import pytest

from tests.books.catalogue.support import ISBN, build_marc, get_counts, list_errors, preview_file

TITLE_FIELD = ("245", {"a": "Holes /", "c": "by Louis Sachar."})


def preview_record(user, *fields):
    return preview_file(user, build_marc(*fields))["sampleBooks"][0]


@pytest.mark.parametrize(
    ("subfields", "expected"),
    [
        ({"a": "Holes /", "c": "by Louis Sachar."}, "Holes"),
        ({"a": "Owls :", "h": "[text]", "b": "a field guide."}, "Owls: a field guide"),
        ({"a": "Bone.", "n": "Volume 2,", "p": "The race /"}, "Bone. Volume 2. The race"),
        ({"a": "Made in the U.S.A."}, "Made in the U.S.A."),
    ],
)
def test_title_loses_its_catalogue_punctuation(previewer, subfields, expected):
    assert preview_record(previewer, ("245", subfields))["title"] == expected


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        (("100", {"a": "Sachar, Louis,", "d": "1954-"}), "Louis Sachar"),
        (("100", {"a": "White, E. B."}), "E. B. White"),
        (("110", {"a": "Museum of Art, Lyon."}), "Museum of Art, Lyon"),
        (("700", {"a": "Muñoz Ryan, Pam."}), "Pam Muñoz Ryan"),
    ],
)
def test_author_is_read_in_natural_order(previewer, field, expected):
    assert preview_record(previewer, TITLE_FIELD, field)["author"] == expected


def test_first_valid_isbn_is_used(previewer):
    isbn_fields = [("020", {"z": "1234567830"}), ("020", {"a": "123456789X (v. 1)"})]

    assert preview_record(previewer, TITLE_FIELD, *isbn_fields)["isbn"] == ISBN


def test_marc8_record_is_decoded(previewer):
    record = bytearray(build_marc(("245", {"a": "Caf?e"})).replace(b"?", b"\xe2"))
    record[9:10] = b" "

    assert preview_file(previewer, bytes(record))["sampleBooks"][0]["title"] == "Café"


def test_damaged_record_is_skipped_alone(previewer):
    content = build_marc(TITLE_FIELD) + b"99999 damaged\x1d\n" + build_marc(("245", {"a": "Momo"}))

    report = preview_file(previewer, content)

    assert (get_counts(report), list_errors(report)) == ((2, 0, 1), [(2, "unreadable_record")])
