import asyncio
from io import BytesIO

import boto3
import pytest
from moto.server import ThreadedMotoServer
from PIL import Image
from pydantic import HttpUrl, SecretStr

from classmark.core.services import open_services

BUCKET = "classmark"
PDF = b"%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n"


def encode_image(image_format, size=(4, 6), **options):
    output = BytesIO()
    Image.new("RGB", size, "indigo").save(output, image_format, **options)
    return output.getvalue()


PNG = encode_image("PNG")
JPEG = encode_image("JPEG")
WEBP = encode_image("WEBP")


@pytest.fixture(scope="session")
def s3_client():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    client = boto3.client(
        "s3",
        endpoint_url=f"http://{host}:{port}",
        region_name="us-east-1",
        aws_access_key_id="test",
        aws_secret_access_key="test",
    )
    client.create_bucket(Bucket=BUCKET)
    yield client
    server.stop()


@pytest.fixture
def storage(s3_client, settings, monkeypatch):
    """Gives the server an object store, and returns a client of it."""
    monkeypatch.setattr(settings, "s3_endpoint_url", HttpUrl(s3_client.meta.endpoint_url))
    monkeypatch.setattr(settings, "s3_bucket", BUCKET)
    monkeypatch.setattr(settings, "s3_access_key_id", "test")
    monkeypatch.setattr(settings, "s3_secret_access_key", SecretStr("test"))
    return s3_client


def upload(user, content=PDF, *, name="Labels.pdf", **fields):
    files = {"file": (name, content, "application/pdf")}
    return user.request("POST", "/media", data=fields, files=files)


def create_media(user, content=PDF, **fields):
    return upload(user, content, **fields).raise_for_status().json()


def run_job(settings, job):
    """Runs the body of a Celery task."""

    async def run_with_test_services():
        async with open_services(settings) as services:
            await job(services)

    asyncio.run(run_with_test_services())


def count_objects(storage, media):
    return storage.list_objects_v2(Bucket=BUCKET, Prefix=media["id"])["KeyCount"]
