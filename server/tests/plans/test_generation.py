import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from classmark.core import jobs
from classmark.plans.generation import service
from tests.plans.requests import build_request, generate_plan, get_remaining_count
from tests.support.model_server import (
    Reply,
    build_completion,
    build_error_reply,
    build_minimal_completion,
    build_plan_completion,
)
from tests.support.records import create_plan


def get_lesson_description(model):
    return json.loads(model.requests[0]["body"]["messages"][-1]["content"])


def test_generation_saves_an_ai_draft_with_its_usage_event(author):
    plan = generate_plan(author, durationMin=60).json()

    stored = author.read("plans", plan)
    assert (stored["state"], stored["aiGenerated"], stored["durationMin"]) == ("draft", True, 60)
    assert [event["type"] for event in author.get("/events").json()["items"]] == ["ai_generate"]


def test_request_follows_the_chat_completions_protocol(author, model):
    generate_plan(author)

    [request] = model.requests
    assert request["path"] == "/v1/chat/completions"
    assert request["headers"]["Authorization"] == "Bearer test-key"
    assert set(request["body"]) == {"model", "messages", "max_completion_tokens", "response_format"}
    assert set(request["body"]["response_format"]["json_schema"]) == {"name", "strict", "schema"}


def test_prompt_has_the_grade_level_and_no_student(author, model):
    class_id = author.create("classes", gradeLevel="Year 4")["id"]
    author.create("students", classId=class_id, name="Amara Okafor")
    author.create("books", classId=class_id, notes="Lent to Amara")

    generate_plan(author, classId=class_id)

    assert get_lesson_description(model)["gradeLevel"] == "Year 4"
    assert "Amara" not in json.dumps(model.requests[0]["body"])


def test_prompt_has_the_20_most_relevant_books_of_the_school(author, outsider, model):
    subject_id = author.create("subjects")["id"]
    for index in range(21):
        author.create("books", title=f"Arithmetic {index}", subjectId=subject_id)
    author.create("books", title="The Fraction Book")
    outsider.create("books", title="Fractions of Another School")

    generate_plan(author, subjectId=subject_id, topic="Adding the fractions")

    titles = [book["title"] for book in get_lesson_description(model)["libraryBooks"]]
    assert titles[0] == "The Fraction Book"
    assert [title.split()[0] for title in titles[1:]] == ["Arithmetic"] * 19


def test_only_books_of_the_prompt_are_linked(author, model):
    book = author.create("books", title="Fractions")
    model.replies.append(build_plan_completion(bookNumbers=[1, 1, 0, -1, 2]))

    assert generate_plan(author).json()["bookIds"] == [book["id"]]


def test_truncated_reply_is_stored_with_a_notice(author, model):
    model.replies.append(build_completion('{"title": "Halves and qua', finish_reason="length"))

    plan = author.read("plans", generate_plan(author).json())

    assert (plan["aiNotice"], plan["objectives"]) == ("truncated", "<p>Halves and qua</p>")


def test_reply_without_optional_properties_is_accepted(author, model):
    model.replies.append(build_minimal_completion())

    assert generate_plan(author).json()["title"] == "Equivalent fractions"


@pytest.mark.parametrize(("status", "retry_after_seconds"), [(429, 1), (503, None)])
def test_overloaded_model_is_retried(author, model, status, retry_after_seconds):
    model.replies.append(build_error_reply(status, retry_after_seconds=retry_after_seconds))

    assert generate_plan(author).status_code == 200


def test_long_retry_after_fails_without_a_retry(author, model):
    model.replies.append(build_error_reply(429, retry_after_seconds=3600))

    response = generate_plan(author)

    assert (response.json()["code"], len(model.requests)) == ("model_failed", 1)


@pytest.mark.parametrize(
    ("replies", "expected_code"),
    [
        ([build_completion(None, refusal="I'm sorry, I cannot assist.")], "model_refused"),
        ([build_completion(None, finish_reason="content_filter")], "model_refused"),
        ([build_completion("")], "model_failed"),
        # Reasoning tokens count toward max_completion_tokens, and can use all of them.
        ([build_completion(None, finish_reason="length")], "model_failed"),
        ([build_error_reply(401)], "model_failed"),
        ([build_error_reply(403)], "model_failed"),
        ([build_error_reply(500)], "model_failed"),
        ([build_error_reply(503)] * 3, "model_failed"),
        ([Reply({"choices": []})], "model_failed"),
    ],
)
def test_model_failure_has_its_code_and_costs_no_quota(author, model, replies, expected_code):
    model.replies.extend(replies)

    response = generate_plan(author)

    assert (response.json()["code"], get_remaining_count(author)) == (expected_code, 20)


def test_timeout_costs_no_quota(connect_teacher, worker, model):
    author = connect_teacher(model_timeout_seconds=2)
    model.reply_allowed.clear()

    response = generate_plan(author)

    assert (response.json()["code"], get_remaining_count(author)) == ("model_timeout", 20)


def test_running_worker_passes_the_worker_check(author, monkeypatch):
    monkeypatch.setattr(service, "WORKER_CHECK_INTERVAL_SECONDS", 0)

    assert generate_plan(author).status_code == 200


def test_stopped_worker_costs_no_quota(connect_teacher, redis_url, monkeypatch):
    monkeypatch.setattr(service, "WORKER_CHECK_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(jobs, "PING_TIMEOUT_SECONDS", 0.1)
    author = connect_teacher(redis_url=redis_url)

    response = generate_plan(author)

    assert (response.json()["code"], get_remaining_count(author)) == ("worker_unavailable", 20)


def test_unset_model_is_reported(teacher):
    assert generate_plan(teacher).json()["code"] == "model_not_configured"
    assert teacher.get("/plans/quota").json()["isModelConfigured"] is False


def test_cancelled_generation_costs_no_quota(author, model):
    request = build_request(author)
    model.reply_allowed.clear()
    with ThreadPoolExecutor() as executor:
        response = executor.submit(author.post, "/plans/generate", request)
        model.request_received.wait(10)

        author.delete(f"/plans/generate/{request['id']}")

    assert response.result().json()["code"] == "generation_cancelled"
    assert get_remaining_count(author) == 20


def test_repeated_id_returns_the_same_plan_without_calling_the_model(author, model):
    request = build_request(author)
    first = author.post("/plans/generate", request).json()

    second = author.post("/plans/generate", request).json()

    assert (second, len(model.requests), get_remaining_count(author)) == (first, 1, 19)


def test_id_of_an_existing_plan_is_rejected(author):
    assert generate_plan(author, id=create_plan(author)["id"]).status_code == 409


def test_class_of_another_school_is_rejected(author, outsider):
    response = generate_plan(author, classId=outsider.create("classes")["id"])

    assert list(response.json()["fieldErrors"]) == ["classId"]
