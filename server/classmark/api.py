from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from classmark.accounts.router import router as accounts_router
from classmark.books.catalogue.router import router as catalogue_router
from classmark.books.router import router as books_router
from classmark.classes.router import router as classes_router
from classmark.core.errors import ErrorResponse
from classmark.health.router import router as health_router
from classmark.media.router import router as media_router
from classmark.plans.router import router as plans_router
from classmark.schools.router import router as schools_router
from classmark.sync.router import router as sync_router
from classmark.tags.router import router as tags_router
from classmark.timetable.router import router as timetable_router
from classmark.usage.router import router as usage_router

# A route that takes a file sets its own, larger `max_body_size`.
MAX_BODY_SIZE_BYTES = 8 * 1024 * 1024

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server or a dependency failed."},
}

# A fixed path, such as /books/export, must come before the router that has /books/{book_id}.
ROUTERS = [
    accounts_router,
    schools_router,
    classes_router,
    catalogue_router,
    books_router,
    tags_router,
    plans_router,
    timetable_router,
    usage_router,
    media_router,
    sync_router,
    health_router,
]


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Builds the routes alone, which needs no settings."""
    api_router = APIRouter(responses=ERROR_RESPONSES, max_body_size=MAX_BODY_SIZE_BYTES)
    for router in ROUTERS:
        api_router.include_router(router)
    app = FastAPI(
        title="Classmark",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=build_operation_id,
        # The documentation pages load their scripts from a third-party host.
        docs=None,
    )
    app.include_router(api_router)
    return app
