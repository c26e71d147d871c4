import asyncio
from concurrent.futures import ThreadPoolExecutor

from classmark.accounts.access import MemberContext
from classmark.books.catalogue.limits import MAX_FILE_SIZE_BYTES, MAX_NEW_GROUP_COUNT
from classmark.books.catalogue.matching import combine_repeated_rows, plan_import
from classmark.books.catalogue.parsing import parse_catalogue
from classmark.books.catalogue.report import build_report, find_blocking_code
from classmark.books.catalogue.schemas import BlockingCode, ImportReport, ImportRequest
from classmark.books.catalogue.storage import load_library, write_plan
from classmark.core.errors import InvalidInputError, TooLargeError
from classmark.sync.transaction import open_member_transaction

BLOCKING_MESSAGES: dict[BlockingCode, str] = {
    "title_column_missing": "No header names a title column; mapping must assign one",
    "too_many_classes": f"file must name at most {MAX_NEW_GROUP_COUNT} new classes",
    "too_many_subjects": f"file must name at most {MAX_NEW_GROUP_COUNT} new subjects",
}

# A file at the limits takes seconds and several hundred MB, so few are parsed at a time.
_parser_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="catalogue")


async def import_catalogue(context: MemberContext, request: ImportRequest) -> ImportReport:
    if (size := request.file.size or 0) > MAX_FILE_SIZE_BYTES:
        raise TooLargeError(f"file must have at most {MAX_FILE_SIZE_BYTES} bytes, got {size}")
    catalogue = await asyncio.wrap_future(_parser_executor.submit(parse_catalogue, request))
    books = await asyncio.to_thread(combine_repeated_rows, catalogue.rows)

    school_id = context.member.school_id
    if request.dry_run:
        async with context.services.open_session() as session:
            library = await load_library(session, school_id)
        plan = await asyncio.to_thread(plan_import, books, library)
    else:
        # The library is read under the lock, so two simultaneous imports add each book once.
        async with open_member_transaction(context) as transaction:
            library = await load_library(transaction.session, school_id)
            plan = await asyncio.to_thread(plan_import, books, library)
            if code := find_blocking_code(catalogue, plan):
                raise InvalidInputError(BLOCKING_MESSAGES[code], code=code)
            await write_plan(transaction, plan, library, context.member.user_id)
    return await asyncio.to_thread(build_report, catalogue, plan)
