from typing import Annotated

from fastapi import APIRouter, File, Response

from classmark.accounts.access import CurrentMember
from classmark.books.catalogue.export import export_catalogue
from classmark.books.catalogue.limits import MAX_FILE_SIZE_BYTES
from classmark.books.catalogue.schemas import ImportReport, ImportRequest
from classmark.books.catalogue.service import import_catalogue

# Room for the multipart boundaries and the fields beside the file.
FORM_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["books"])


@router.post("/books/import", max_body_size=MAX_FILE_SIZE_BYTES + FORM_OVERHEAD_BYTES)
async def import_books(
    context: CurrentMember, request: Annotated[ImportRequest, File()]
) -> ImportReport:
    return await import_catalogue(context, request)


@router.get(
    "/books/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_books(context: CurrentMember) -> Response:
    headers = {
        "Content-Disposition": 'attachment; filename="library.csv"',
        "Cache-Control": "no-store",
    }
    return Response(await export_catalogue(context), media_type="text/csv", headers=headers)
