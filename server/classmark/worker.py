"""The Celery application. Job state lives in PostgreSQL, so every task can be run again."""

from datetime import timedelta

from celery import Celery

from classmark.core.settings import Settings

app = Celery(
    "classmark",
    broker=str(Settings().redis_url),
    include=["classmark.models", "classmark.accounts.tasks", "classmark.plans.tasks"],
)
app.conf.update(
    task_ignore_result=True,
    broker_connection_retry_on_startup=True,
    beat_schedule={
        "purge-expired-sessions": {
            "task": "classmark.accounts.tasks.purge_expired_sessions",
            "schedule": timedelta(hours=6),
        },
    },
)
