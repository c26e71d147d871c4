"""Codes that one person reads out to another: invites and password resets."""

import secrets
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from classmark.core.schemas import Text

# Leaves out the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(code: str) -> str:
    return "".join(code.replace("-", "").split()).upper()


OneTimeCode = Annotated[Text, StringConstraints(max_length=32), AfterValidator(normalize_code)]
