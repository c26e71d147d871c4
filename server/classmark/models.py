"""Imports every table, so that `Base.metadata` is complete."""

from classmark.accounts import models as accounts
from classmark.books import models as books
from classmark.books.lookup import models as lookup
from classmark.classes import models as classes
from classmark.core.database import Base
from classmark.media import models as media
from classmark.plans import models as plans
from classmark.schools import models as schools
from classmark.sync import models as sync
from classmark.tags import models as tags
from classmark.timetable import models as timetable
from classmark.usage import models as usage

__all__ = [
    "Base",
    "accounts",
    "books",
    "classes",
    "lookup",
    "media",
    "plans",
    "schools",
    "sync",
    "tags",
    "timetable",
    "usage",
]
