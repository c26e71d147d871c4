"""The S3-compatible store. boto3 blocks, so every call runs in a thread."""

import asyncio
import logging
from collections.abc import Callable, Iterator, Sequence
from contextlib import closing
from functools import cache
from typing import TYPE_CHECKING, BinaryIO, TypeVar
from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody
from pydantic import HttpUrl, SecretStr

from classmark.core.errors import NotFoundError, UnavailableError
from classmark.core.settings import Settings

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

CHUNK_SIZE_BYTES = 256 * 1024
CLIENT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    # Many S3-compatible stores reject the checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
    connect_timeout=3,
    read_timeout=15,
    # Devices and tasks retry with their own backoff.
    retries={"total_max_attempts": 1},
    max_pool_connections=40,
)

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


@cache
def get_client(
    endpoint_url: HttpUrl | None, region: str, key_id: str | None, secret_key: SecretStr | None
) -> "S3Client":
    return boto3.Session().client(
        "s3",
        endpoint_url=str(endpoint_url) if endpoint_url else None,
        region_name=region,
        aws_access_key_id=key_id,
        aws_secret_access_key=secret_key.get_secret_value() if secret_key else None,
        config=CLIENT_CONFIG,
    )


def iterate_chunks(body: StreamingBody) -> Iterator[bytes]:
    with closing(body):
        yield from body.iter_chunks(CHUNK_SIZE_BYTES)


class ObjectStore:
    def __init__(self, settings: Settings) -> None:
        if settings.s3_bucket is None:
            raise UnavailableError("S3_BUCKET is not set", code="storage_not_configured")
        self._settings = settings
        self._bucket = settings.s3_bucket

    async def put_object(self, media_id: UUID, content: BinaryIO, mime_type: str) -> None:
        content.seek(0)
        await self._run_operation(
            lambda client: client.put_object(
                Bucket=self._bucket, Key=str(media_id), Body=content, ContentType=mime_type
            )
        )

    async def open_object(self, media_id: UUID) -> Iterator[bytes]:
        """Returns a blocking iterator, which `StreamingResponse` reads in a thread."""
        response = await self._run_operation(
            lambda client: client.get_object(Bucket=self._bucket, Key=str(media_id))
        )
        return iterate_chunks(response["Body"])

    async def delete_objects(self, media_ids: Sequence[UUID]) -> None:
        # One request each, because the bulk call needs a checksum that some stores reject.
        def delete_each(client: "S3Client") -> None:
            for media_id in media_ids:
                client.delete_object(Bucket=self._bucket, Key=str(media_id))

        await self._run_operation(delete_each)

    def _get_client(self) -> "S3Client":
        settings = self._settings
        return get_client(
            settings.s3_endpoint_url,
            settings.s3_region,
            settings.s3_access_key_id,
            settings.s3_secret_access_key,
        )

    async def _run_operation(self, operation: Callable[["S3Client"], ResultT]) -> ResultT:
        try:
            return await asyncio.to_thread(lambda: operation(self._get_client()))
        except (BotoCoreError, ClientError) as error:
            if isinstance(error, ClientError) and error.response["Error"]["Code"] == "NoSuchKey":
                raise NotFoundError("The object store no longer has this file") from error
            logger.warning("Object store operation failed: %s", error)
            message = "The object store is unreachable or refused the request"
            raise UnavailableError(message, code="storage_unavailable") from error
