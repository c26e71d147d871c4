"""Maps every failure to an `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from classmark.core.errors import (
    ApiError,
    ErrorResponse,
    TooLargeError,
    UnavailableError,
    build_validation_error,
)

logger = logging.getLogger(__name__)


def build_json_response(status_code: int, body: ErrorResponse) -> JSONResponse:
    content = body.model_dump(mode="json", by_alias=True, exclude_none=True)
    return JSONResponse(content, status_code=status_code)


def render_api_error(error: ApiError) -> JSONResponse:
    return build_json_response(error.status_code, error.response)


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = Headers(scope=message).get("content-type") != "application/json"
                if is_replaced:
                    error = TooLargeError("The request body exceeds this route's size limit")
                    await render_api_error(error)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(BodyLimitResponseMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first part of a location is "body", "query" or "path".
        details = [{**detail, "loc": detail["loc"][1:]} for detail in error.errors()]
        return render_api_error(build_validation_error(details))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        is_too_large = error.status_code == TooLargeError.status_code
        code = TooLargeError.default_code if is_too_large else HTTPStatus(error.status_code).name
        response = build_json_response(
            error.status_code, ErrorResponse(code=code.lower(), message=error.detail)
        )
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database operation failed: %s", error)
        return render_api_error(UnavailableError("The database is busy or unreachable; retry"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="The server failed unexpectedly")
        return build_json_response(500, body)
