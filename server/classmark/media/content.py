"""Identifies an upload by its bytes, since its declared type and extension can be anything."""

import os
import re
import unicodedata
from dataclasses import dataclass
from pathlib import PureWindowsPath
from typing import BinaryIO

from classmark.core.errors import TooLargeError, build_field_error
from classmark.media.schemas import MediaKind

MAX_IMAGE_SIZE_BYTES = 10 * 1024 * 1024
MAX_PDF_SIZE_BYTES = 20 * 1024 * 1024
MAX_FILE_STEM_SIZE_BYTES = 200
SIGNATURE_SIZE_BYTES = 12


@dataclass(frozen=True)
class FileType:
    mime_type: str
    extension: str
    signature: bytes
    max_size_bytes: int


PDF = FileType("application/pdf", ".pdf", rb"%PDF-", MAX_PDF_SIZE_BYTES)
IMAGE_TYPES = (
    FileType("image/jpeg", ".jpg", rb"\xff\xd8\xff", MAX_IMAGE_SIZE_BYTES),
    FileType("image/png", ".png", rb"\x89PNG\r\n\x1a\n", MAX_IMAGE_SIZE_BYTES),
    FileType("image/webp", ".webp", rb"RIFF.{4}WEBP", MAX_IMAGE_SIZE_BYTES),
)


def list_allowed_types(kind: MediaKind | None) -> tuple[FileType, ...]:
    if kind is None:
        return (PDF, *IMAGE_TYPES)
    return IMAGE_TYPES if kind == "cover" else (PDF,)


def detect_file_type(content: BinaryIO, kind: MediaKind | None) -> FileType:
    content.seek(0)
    header = content.read(SIGNATURE_SIZE_BYTES)
    allowed_types = list_allowed_types(kind)
    for file_type in allowed_types:
        if re.match(file_type.signature, header, re.DOTALL):
            return file_type
    mime_types = ", ".join(file_type.mime_type for file_type in allowed_types)
    raise build_field_error("file", f"must be one of {mime_types}", code="unsupported_media_type")


def measure_size_bytes(content: BinaryIO, file_type: FileType) -> int:
    size_bytes = content.seek(0, os.SEEK_END)
    if size_bytes > file_type.max_size_bytes:
        message = f"file must be at most {file_type.max_size_bytes} bytes, got {size_bytes}"
        raise TooLargeError(message)
    return size_bytes


def sanitize_file_name(name: str, file_type: FileType) -> str:
    """Devices save the file under this name, so it has no path and the content's own extension."""
    printable_name = "".join(char for char in name if unicodedata.category(char) != "Cc")
    # A Windows path splits at both kinds of separator.
    base_name = PureWindowsPath(printable_name).name
    stem = re.sub(r"\.(pdf|jpe?g|png|webp)$", "", base_name, flags=re.IGNORECASE).strip(". ")
    short_stem = stem.encode()[:MAX_FILE_STEM_SIZE_BYTES].decode(errors="ignore")
    return f"{short_stem or 'file'}{file_type.extension}"
