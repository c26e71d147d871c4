import json
from uuid import uuid4

import pytest

from classmark.plans.generation.draft import parse_draft, scale_minutes
from classmark.plans.generation.lesson_context import LessonContext
from classmark.plans.generation.model_client import Completion
from classmark.plans.generation.schemas import GenerationRequest
from tests.support.model_server import MODEL_PLAN

REQUEST = GenerationRequest(
    id=uuid4(), class_id=uuid4(), subject_id=uuid4(), date="2027-01-11", duration_min=45
)
UNSAFE_TEXT = 'Aim<script>run()</script><img src="https://images.example/a.png" onerror="run()">'


def parse_text(text):
    return parse_draft(Completion(text, False), REQUEST, LessonContext("Maths", "4", books=[]))


def parse_plan(**changes):
    return parse_text(json.dumps({**MODEL_PLAN, **changes}))


def test_activities_become_timed_sections():
    assert parse_plan().activities == (
        "<h3>Warm-up (10 min)</h3><p>Fold paper strips.</p>"
        "<h3>Practice (35 min)</h3><p>Match fraction cards.</p>"
    )


@pytest.mark.parametrize(
    ("minutes", "duration_min", "expected"),
    [([10, 20, 10], 60, [15, 30, 15]), ([1, 200, 1], 5, [1, 3, 1]), ([7, 7, 7], 10, [3, 4, 3])],
)
def test_minutes_are_scaled_to_the_duration(minutes, duration_min, expected):
    assert scale_minutes(minutes, duration_min) == expected


@pytest.mark.parametrize("template", ["```json\n%s\n```", "<think>Use {braces}</think>%s"])
def test_plan_is_found_inside_other_text(template):
    assert parse_text(template % json.dumps(MODEL_PLAN)).ai_notice is None


@pytest.mark.parametrize("text", ["Start.\n\nFinish.", '{"steps": ["Start.", "Finish."]}'])
def test_unparseable_output_becomes_plain_text_in_objectives(text):
    draft = parse_text(text)

    assert (draft.ai_notice, draft.objectives) == ("unparseable", "<p>Start.</p><p>Finish.</p>")


def test_markup_is_removed_from_a_plan():
    draft = parse_plan(title=UNSAFE_TEXT, objectives=[UNSAFE_TEXT])

    assert (draft.title, draft.objectives) == ("Aim", "<ul><li><p>Aim</p></li></ul>")


def test_markup_is_removed_from_plain_text():
    assert parse_text(UNSAFE_TEXT).objectives == "<p>Aim</p>"


def test_inequalities_stay_text():
    draft = parse_plan(title="a<b & c>d", assessment=["a<b & c>d"])

    assert draft.title == "a<b & c>d"
    assert draft.assessment == "<ul><li><p>a&lt;b &amp; c&gt;d</p></li></ul>"


def test_oversized_output_is_shortened_to_fit_a_plan():
    assert len(parse_text("&\x00" * 100_000).objectives) < 50_000
