import json
from typing import Any

from classmark.plans.generation.lesson_context import LessonContext
from classmark.plans.generation.schemas import GenerationRequest

# Written out without $ref or range keywords, which some servers reject in strict mode.
PLAN_SCHEMA: dict[str, Any] = {
    "type": "object",
    "properties": {
        "title": {"type": "string"},
        "objectives": {"type": "array", "items": {"type": "string"}},
        "activities": {
            "type": "array",
            "items": {
                "type": "object",
                "properties": {
                    "name": {"type": "string"},
                    "minutes": {"type": "integer"},
                    "description": {"type": "string"},
                },
                "required": ["name", "minutes", "description"],
                "additionalProperties": False,
            },
        },
        "assessment": {"type": "array", "items": {"type": "string"}},
        "bookNumbers": {"type": "array", "items": {"type": "integer"}},
    },
    "required": ["title", "objectives", "activities", "assessment", "bookNumbers"],
    "additionalProperties": False,
}

# The schema is repeated because some servers enforce it without showing it to the model.
INSTRUCTIONS = f"""\
You are an experienced teacher. Write one lesson plan for the lesson that the user describes in \
JSON, suited to its gradeLevel and in the language of its topic. If topic is empty, choose one \
that is usual for the subject and gradeLevel. Follow teacherNotes where they concern the lesson.

- title: at most 8 words.
- objectives: 2 to 4 things that pupils will be able to do.
- activities: timed steps in teaching order, from opening to closing. Their minutes must add up \
to exactly durationMin. Say what the teacher does and what pupils do.
- assessment: 1 to 3 checks of the objectives, including support and stretch.
- bookNumbers: the numbers of up to 3 libraryBooks that the activities use, or none if none fits. \
Mention no other book.

Write plain text without HTML or Markdown. Reply with one JSON object of this schema:
{json.dumps(PLAN_SCHEMA)}"""


def build_messages(request: GenerationRequest, lesson: LessonContext) -> list[dict[str, str]]:
    description = {
        "subject": lesson.subject_name,
        "gradeLevel": lesson.grade_level,
        "topic": request.topic,
        "durationMin": request.duration_min,
        "teacherNotes": request.notes,
        "libraryBooks": [
            {"number": number, "title": book.title, "author": book.author}
            for number, book in enumerate(lesson.books, start=1)
        ],
    }
    return [
        {"role": "system", "content": INSTRUCTIONS},
        {"role": "user", "content": json.dumps(description, ensure_ascii=False)},
    ]
