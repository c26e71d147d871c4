"""What the model is told about the school. It never includes students or the notes on books."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, case, func, select

from classmark.books.models import Book
from classmark.classes.models import ClassGroup, Subject
from classmark.core.services import Services
from classmark.plans.generation.errors import Failure, GenerationError
from classmark.plans.generation.schemas import GenerationRequest

MAX_PROMPT_BOOKS = 20


@dataclass(frozen=True)
class CandidateBook:
    id: UUID
    title: str
    author: str | None


@dataclass(frozen=True)
class LessonContext:
    subject_name: str
    grade_level: str
    books: list[CandidateBook]


def select_relevant_books(
    class_group: ClassGroup, request: GenerationRequest
) -> Select[UUID, str, str | None]:
    """A word of the topic outweighs the subject, class and grade together."""
    any_topic_word = " or ".join(re.findall(r"\w+", request.topic))
    query = func.websearch_to_tsquery("english", any_topic_word)
    document = func.to_tsvector("english", func.concat_ws(" ", Book.title, Book.author, Book.notes))
    relevance = (
        case((document.bool_op("@@")(query), 5), else_=0)
        + case((Book.subject_id == request.subject_id, 2), else_=0)
        + case((Book.class_id == class_group.id, 1), else_=0)
        + case((Book.grade_level == class_group.grade_level, 1), else_=0)
    )
    return (
        select(Book.id, Book.title, Book.author)
        .where(Book.school_id == class_group.school_id, ~Book.is_lookup_pending, relevance > 0)
        .order_by(relevance.desc(), func.ts_rank(document, query).desc(), Book.title)
        .limit(MAX_PROMPT_BOOKS)
    )


async def load_lesson_context(services: Services, request: GenerationRequest) -> LessonContext:
    async with services.open_session() as session:
        class_group = await session.get(ClassGroup, request.class_id)
        subject = await session.get(Subject, request.subject_id)
        if class_group is None or subject is None:
            raise GenerationError(Failure.REFERENCE_DELETED)
        rows = await session.execute(select_relevant_books(class_group, request))
        books = [CandidateBook(row.id, row.title, row.author) for row in rows]
    return LessonContext(subject.name, class_group.grade_level, books)
