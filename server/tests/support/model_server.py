"""A chat completions server.

Its replies follow `POST /chat/completions` in the protocol's OpenAPI description, version 2.3.0:
https://github.com/openai/openai-openapi/blob/8485dc76e807cb2a35b6aa1dee6843ae8f73286e/openapi.yaml
"""

import json
from collections import deque
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

MODEL_PLAN = {
    "title": "Equivalent fractions",
    "objectives": ["Recognise equivalent fractions"],
    "activities": [
        {"name": "Warm-up", "minutes": 10, "description": "Fold paper strips."},
        {"name": "Practice", "minutes": 35, "description": "Match fraction cards."},
    ],
    "assessment": ["Exit ticket"],
    "bookNumbers": [],
}
ERROR_TYPE_AND_CODE_BY_STATUS = {
    429: ("rate_limit_error", "slow_down"),
    503: ("service_unavailable_error", "server_is_overloaded"),
}


@dataclass
class Reply:
    body: dict
    status: int = 200
    headers: dict = field(default_factory=dict)
    content_type: str = "application/json"


def build_completion(content, *, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal, "annotations": []}
    return Reply(
        {
            "id": "chatcmpl-123",
            "object": "chat.completion",
            "created": 1741569952,
            "model": "test-model",
            "choices": [
                {"index": 0, "message": message, "logprobs": None, "finish_reason": finish_reason}
            ],
            "usage": {"prompt_tokens": 19, "completion_tokens": 10, "total_tokens": 29},
            "service_tier": "default",
        }
    )


def build_minimal_completion():
    """Has only the properties that the protocol requires."""
    message = {"role": "assistant", "content": json.dumps(MODEL_PLAN)}
    choice = {"index": 0, "message": message, "logprobs": None, "finish_reason": "stop"}
    metadata = {"id": "chatcmpl-123", "object": "chat.completion", "created": 1, "model": "test"}
    return Reply({**metadata, "choices": [choice]})


def build_plan_completion(**changes):
    return build_completion(json.dumps({**MODEL_PLAN, **changes}))


def build_error_reply(status, *, retry_after_seconds=None):
    error_type, code = ERROR_TYPE_AND_CODE_BY_STATUS.get(status, ("request_error", None))
    error = {"message": "Request failed", "type": error_type, "param": None, "code": code}
    headers = {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else {}
    content_type = "text/plain" if status == 403 else "application/json"
    return Reply({"error": error}, status, headers, content_type)


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        server.request_received.set()
        server.reply_allowed.wait()
        reply = server.replies.popleft() if server.replies else build_plan_completion()
        # A client that timed out has closed the connection.
        with suppress(ConnectionError):
            self.send_response(reply.status)
            self.send_header("Content-Type", reply.content_type)
            for name, value in reply.headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(json.dumps(reply.body).encode())

    def log_message(self, *_arguments):
        """Keeps the access log out of the test output."""


class FakeModelServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.request_received = Event()
        self.reply_allowed = Event()
        self.reset()

    def reset(self):
        self.requests = []
        self.replies = deque()
        self.request_received.clear()
        self.reply_allowed.set()


@contextmanager
def run_model_server():
    with FakeModelServer() as server:
        Thread(target=server.serve_forever, args=(0.05,), daemon=True).start()
        yield server
        server.reply_allowed.set()
        server.shutdown()
