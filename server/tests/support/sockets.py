from contextlib import contextmanager


@contextmanager
def open_subscribed_socket(user):
    """Yields once the socket is subscribed, which the catch-up event for revision 0 proves."""
    with user.client.websocket_connect("/ws") as socket:
        socket.send_json({"token": user.token, "revision": 0})
        socket.receive_json()
        yield socket
