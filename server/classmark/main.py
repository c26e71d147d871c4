import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from classmark.api import create_api
from classmark.core.error_handlers import register_error_handlers
from classmark.core.services import open_services
from classmark.core.settings import Settings
from classmark.sync.hub import NotificationHub

# The default level, 9, costs 2.6 times the CPU for 4% fewer bytes.
GZIP_LEVEL = 3
# A PDF's streams are already compressed.
GZIP_EXCLUDED_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")


def create_app(settings: Settings | None = None) -> FastAPI:
    app_settings = settings or Settings()
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

    @asynccontextmanager
    async def manage_services(_app: FastAPI) -> AsyncIterator[dict[str, Any]]:
        async with open_services(app_settings) as services, asyncio.TaskGroup() as tasks:
            hub = NotificationHub(services.redis)
            hub_task = tasks.create_task(hub.run())
            yield {"services": services, "hub": hub}
            hub_task.cancel()

    app = create_api(lifespan=manage_services)
    register_error_handlers(app)
    app.add_middleware(
        GZipMiddleware, compresslevel=GZIP_LEVEL, exclude_content_types=GZIP_EXCLUDED_TYPES
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=app_settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
