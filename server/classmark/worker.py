"""The Celery application. Job state lives in PostgreSQL, so every task can be run again."""

from datetime import timedelta

from celery import Celery

from classmark.core.settings import Settings

app = Celery(
    "classmark",
    broker=str(Settings().redis_url),
    include=[
        "classmark.models",
        "classmark.accounts.tasks",
        "classmark.books.lookup.tasks",
        "classmark.media.tasks",
        "classmark.plans.tasks",
    ],
)
app.conf.update(
    task_ignore_result=True,
    broker_connection_retry_on_startup=True,
    beat_schedule={
        "purge-expired-sessions": {
            "task": "classmark.accounts.tasks.purge_expired_sessions",
            "schedule": timedelta(hours=6),
        },
        "fill-pending-books": {
            "task": "classmark.books.lookup.tasks.fill_pending_books",
            "schedule": timedelta(minutes=1),
        },
        "store-found-covers": {
            "task": "classmark.books.lookup.tasks.store_found_covers",
            "schedule": timedelta(minutes=1),
        },
        "purge-expired-media": {
            "task": "classmark.media.tasks.purge_expired_media",
            "schedule": timedelta(hours=1),
        },
    },
)
