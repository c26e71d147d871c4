"""A client for any server that speaks OpenAI-compatible chat completions."""

import asyncio
import logging
from dataclasses import dataclass
from typing import Any

import httpx
from pydantic import BaseModel, Field, ValidationError

from classmark.core.settings import Settings
from classmark.plans.generation.errors import Failure, GenerationError
from classmark.plans.generation.quota import is_model_configured

MAX_COMPLETION_TOKENS = 4000
MAX_RETRY_COUNT = 2
RETRIED_STATUS_CODES = {429, 503}
DEFAULT_RETRY_DELAY_SECONDS = 1
# Retry-After is a minimum. A longer one would use up the deadline and be reported as a timeout.
MAX_RETRY_DELAY_SECONDS = 20
CONNECT_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class CompletionResponse(BaseModel):
    choices: list[Choice] = Field(min_length=1)


@dataclass(frozen=True)
class Completion:
    text: str
    is_truncated: bool


def get_retry_delay_seconds(response: httpx.Response) -> int:
    retry_after = response.headers.get("Retry-After", "")
    return int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_DELAY_SECONDS


async def post_with_retries(settings: Settings, body: dict[str, Any]) -> httpx.Response:
    api_key = settings.model_api_key
    async with httpx.AsyncClient(
        base_url=str(settings.model_base_url),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
        timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
    ) as client:
        response = await client.post("chat/completions", json=body)
        for _ in range(MAX_RETRY_COUNT):
            delay_seconds = get_retry_delay_seconds(response)
            is_retryable = response.status_code in RETRIED_STATUS_CODES
            if not is_retryable or delay_seconds > MAX_RETRY_DELAY_SECONDS:
                break
            await asyncio.sleep(delay_seconds)
            response = await client.post("chat/completions", json=body)
    return response.raise_for_status()


async def request_completion(
    settings: Settings, messages: list[dict[str, str]], schema: dict[str, Any]
) -> Completion:
    """Waits for the reply without a time limit: the caller sets one for all attempts together."""
    if not is_model_configured(settings):
        raise GenerationError(Failure.MODEL_NOT_CONFIGURED)
    body = {
        "model": settings.model_name,
        "messages": messages,
        "max_completion_tokens": MAX_COMPLETION_TOKENS,
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "lesson_plan", "strict": True, "schema": schema},
        },
    }
    try:
        response = await post_with_retries(settings, body)
        choice = CompletionResponse.model_validate_json(response.content).choices[0]
    except httpx.HTTPError as error:
        logger.warning("The request to MODEL_BASE_URL failed: %r", error)
        raise GenerationError(Failure.MODEL_FAILED) from error
    except ValidationError as error:
        logger.warning("The reply from MODEL_BASE_URL is not a chat completion")
        raise GenerationError(Failure.MODEL_FAILED) from error

    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise GenerationError(Failure.MODEL_REFUSED)
    return Completion(choice.message.content or "", is_truncated=choice.finish_reason == "length")
