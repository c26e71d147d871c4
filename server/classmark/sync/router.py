from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from classmark.accounts.access import CurrentMember
from classmark.core.services import AppServices
from classmark.sync.feed import read_feed_page
from classmark.sync.feed_schemas import FeedPage
from classmark.sync.socket import serve_socket

MAX_FEED_PAGE_SIZE = 5000

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_changes(
    context: CurrentMember,
    cursor: Annotated[str | None, Query(max_length=120)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_FEED_PAGE_SIZE)] = 1000,
) -> FeedPage:
    return await read_feed_page(context, cursor, limit)


@router.websocket("/ws")
async def open_socket(socket: WebSocket, services: AppServices) -> None:
    await serve_socket(socket, services, socket.state.hub)
