import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from classmark.accounts.access import authenticate_member
from classmark.core.errors import ApiError
from classmark.core.notifications import Notification
from classmark.core.services import Services
from classmark.sync.feed_schemas import SocketEvent, SocketGreeting
from classmark.sync.hub import NotificationHub
from classmark.sync.models import RevisionCounter

GREETING_TIMEOUT_SECONDS = 10
# An application close code is this plus the matching HTTP status.
CLOSE_CODE_BASE = 4000


async def receive_greeting(socket: WebSocket) -> SocketGreeting:
    async with asyncio.timeout(GREETING_TIMEOUT_SECONDS):
        message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketGreeting.model_validate_json(message.get("text") or "")


async def send_events(
    socket: WebSocket, services: Services, hub: NotificationHub, greeting: SocketGreeting
) -> None:
    """Sends the member's school's events until the session or the membership ends."""
    member = await authenticate_member(services, greeting.token)
    with hub.subscribe(member.school_id) as subscription:
        if greeting.revision is not None:
            # Covers a change between the client's last pull and this subscription.
            async with services.open_session() as session:
                counter = await session.get(RevisionCounter, member.school_id)
            if counter and counter.revision > greeting.revision:
                missed = Notification(school_id=member.school_id, revision=counter.revision)
                subscription.add_notification(missed)
        while True:
            revision, is_access_changed = await subscription.take_update()
            if is_access_changed and await authenticate_member(services, greeting.token) != member:
                await socket.close(CLOSE_CODE_BASE + 410, "membership_changed")
                return
            if revision is not None:
                await socket.send_text(SocketEvent(revision=revision).model_dump_json())


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        continue


async def serve_socket(socket: WebSocket, services: Services, hub: NotificationHub) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            greeting = await receive_greeting(socket)
        except (TimeoutError, ValidationError):
            await socket.close(CLOSE_CODE_BASE + 401, "token_required")
            return
        sender = asyncio.create_task(send_events(socket, services, hub, greeting))
        receiver = asyncio.create_task(wait_for_disconnect(socket))
        try:
            await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)
            if not receiver.done():
                sender.result()
        except ApiError as error:
            await socket.close(CLOSE_CODE_BASE + error.status_code, error.response.code)
        finally:
            sender.cancel()
            receiver.cancel()
