from enum import StrEnum

from classmark.core.errors import ApiError


class Failure(StrEnum):
    """Why a generation produced no plan. The values are the API's error codes."""

    MODEL_NOT_CONFIGURED = "model_not_configured"
    MODEL_REFUSED = "model_refused"
    MODEL_TIMEOUT = "model_timeout"
    MODEL_FAILED = "model_failed"
    WORKER_UNAVAILABLE = "worker_unavailable"
    CANCELLED = "generation_cancelled"
    REFERENCE_DELETED = "invalid_reference"


RESPONSE_BY_FAILURE = {
    Failure.MODEL_NOT_CONFIGURED: (503, "MODEL_BASE_URL and MODEL_NAME must be set"),
    Failure.MODEL_REFUSED: (422, "The model refused the topic or notes"),
    Failure.MODEL_TIMEOUT: (504, "The model did not answer within MODEL_TIMEOUT_SECONDS"),
    Failure.MODEL_FAILED: (502, "The model server is unreachable or sent no usable reply"),
    Failure.WORKER_UNAVAILABLE: (503, "No worker took the job"),
    Failure.CANCELLED: (409, "The generation was cancelled"),
    Failure.REFERENCE_DELETED: (422, "The class, subject or membership no longer exists"),
}


class GenerationError(ApiError):
    def __init__(self, failure: Failure) -> None:
        self.failure = failure
        self.status_code, message = RESPONSE_BY_FAILURE[failure]
        super().__init__(message, code=failure)
