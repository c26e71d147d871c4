"""Converts the model's output, which is untrusted, into a plan."""

import html
import re
from collections.abc import Iterator
from itertools import accumulate, pairwise

from pydantic import Field, JsonValue, ValidationError
from pydantic_core import from_json

from classmark.core.schemas import ApiModel
from classmark.plans.generation.errors import Failure, GenerationError
from classmark.plans.generation.lesson_context import LessonContext
from classmark.plans.generation.model_client import Completion
from classmark.plans.generation.schemas import GenerationRequest
from classmark.plans.rich_text import convert_text_to_html
from classmark.plans.schemas import PlanEdit

MAX_TITLE_LENGTH = 200
MAX_PLAIN_TEXT_HTML_LENGTH = 40_000
# Reasoning models can put their reasoning before the answer.
REASONING_PATTERN = re.compile(r"^\s*<think>.*?(</think>|$)", re.DOTALL)


class Activity(ApiModel):
    name: str
    minutes: int = Field(ge=1, le=1000)
    description: str


class ModelPlan(ApiModel):
    title: str
    objectives: list[str]
    activities: list[Activity] = Field(min_length=1)
    assessment: list[str]
    book_numbers: list[int] = Field(default=[])


def scale_minutes(minutes: list[int], duration_min: int) -> list[int]:
    """Scales `minutes` to add up to `duration_min`, leaving each at least 1 where that fits."""
    if sum(minutes) == duration_min:
        return minutes
    minimum = 1 if len(minutes) <= duration_min else 0
    scale = (duration_min - minimum * len(minutes)) / sum(minutes)
    boundaries = [round(elapsed * scale) for elapsed in accumulate(minutes, initial=0)]
    return [minimum + end - start for start, end in pairwise(boundaries)]


def build_list_html(items: list[str]) -> str:
    contents = filter(None, map(convert_text_to_html, items))
    items_html = "".join(f"<li><p>{content}</p></li>" for content in contents)
    return f"<ul>{items_html}</ul>" if items_html else ""


def build_activities_html(activities: list[Activity], duration_min: int) -> str:
    scaled_minutes = scale_minutes([activity.minutes for activity in activities], duration_min)
    return "".join(
        f"<h3>{convert_text_to_html(activity.name)} ({minutes} min)</h3>"
        f"<p>{convert_text_to_html(activity.description)}</p>"
        for activity, minutes in zip(activities, scaled_minutes, strict=True)
    )


def iterate_strings(value: JsonValue) -> Iterator[str]:
    if isinstance(value, str):
        yield value
    elif isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            yield from iterate_strings(child)


def build_plain_text_html(text: str) -> str:
    """Of JSON that is incomplete or has another shape, only the strings are worth reading."""
    try:
        lines = list(iterate_strings(from_json(text, allow_partial="trailing-strings")))
    except ValueError:
        lines = []
    content = convert_text_to_html("\n".join(lines) or text)
    paragraphs = "".join(f"<p>{line}</p>" for line in content.splitlines() if line.strip())
    return paragraphs[:MAX_PLAIN_TEXT_HTML_LENGTH]


def build_base_values(request: GenerationRequest, lesson: LessonContext) -> dict[str, object]:
    return {
        **request.model_dump(exclude={"topic", "notes"}),
        "title": request.topic or lesson.subject_name,
        "ai_generated": True,
    }


def parse_structured_plan(text: str, request: GenerationRequest, lesson: LessonContext) -> PlanEdit:
    # Models that ignore response_format wrap the object in prose or a Markdown fence.
    plan = ModelPlan.model_validate_json(text[text.find("{") : text.rfind("}") + 1])
    book_ids_by_number = dict(enumerate((book.id for book in lesson.books), start=1))
    values = build_base_values(request, lesson)
    title = html.unescape(convert_text_to_html(plan.title))[:MAX_TITLE_LENGTH]
    return PlanEdit.model_validate(
        {
            **values,
            "title": title or values["title"],
            "objectives": build_list_html(plan.objectives),
            "activities": build_activities_html(plan.activities, request.duration_min),
            "assessment": build_list_html(plan.assessment),
            "book_ids": [
                book_ids_by_number[number]
                for number in plan.book_numbers
                if number in book_ids_by_number
            ],
        }
    )


def parse_draft(
    completion: Completion, request: GenerationRequest, lesson: LessonContext
) -> PlanEdit:
    text = REASONING_PATTERN.sub("", completion.text).strip()
    try:
        return parse_structured_plan(text, request, lesson)
    except ValidationError as error:
        objectives = build_plain_text_html(text)
        if not objectives:
            raise GenerationError(Failure.MODEL_FAILED) from error
        notice = "truncated" if completion.is_truncated else "unparseable"
        return PlanEdit.model_validate(
            {**build_base_values(request, lesson), "objectives": objectives, "ai_notice": notice}
        )
