from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Form, Query
from fastapi.responses import StreamingResponse

from classmark.accounts.access import CurrentMember
from classmark.media import service
from classmark.media.content import MAX_PDF_SIZE_BYTES
from classmark.media.schemas import MediaPage, MediaRecord, MediaUpload
from classmark.media.uploads import store_upload
from classmark.sync.schemas import PageRequest

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["media"])


@router.post("/media", max_body_size=MAX_PDF_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_media(
    context: CurrentMember, upload: Annotated[MediaUpload, Form(media_type="multipart/form-data")]
) -> MediaRecord:
    return await store_upload(context, upload)


@router.get("/media")
async def list_media(context: CurrentMember, page: Annotated[PageRequest, Query()]) -> MediaPage:
    """Lists the PDFs that the member may open, newest first."""
    return await service.list_recent_pdfs(context, page)


@router.get(
    "/media/{media_id}",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/pdf": {}, "image/*": {}}}},
)
async def download_media(context: CurrentMember, media_id: UUID) -> StreamingResponse:
    media, chunks = await service.open_media(context, media_id)
    headers = {
        "Content-Length": str(media.size_bytes),
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(media.file_name, safe='')}",
        "Content-Security-Policy": "default-src 'none'; sandbox",
        "X-Content-Type-Options": "nosniff",
        # The app keeps its own copy, which it deletes with the account's data.
        "Cache-Control": "private, no-store",
    }
    return StreamingResponse(chunks, media_type=media.mime_type, headers=headers)
