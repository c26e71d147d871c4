from classmark.core.errors import TooLargeError

MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 100
# The height of a worksheet. It bounds the time spent on blank rows, which MAX_ROW_COUNT ignores.
MAX_LINE_COUNT = 1_048_576
# More new classes or subjects than this indicate a wrongly mapped column.
MAX_NEW_GROUP_COUNT = 200
MAX_REPORTED_ERROR_COUNT = 1000


def check_row_count(row_count: int, limit: int = MAX_ROW_COUNT) -> None:
    if row_count > limit:
        raise TooLargeError(f"file must have at most {MAX_ROW_COUNT} rows", code="too_many_rows")
