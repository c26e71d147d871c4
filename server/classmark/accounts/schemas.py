from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from classmark.core.codes import OneTimeCode
from classmark.core.schemas import NO_NUL_PATTERN, ApiModel, Name
from classmark.schools.schemas import MemberRecord

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class SignInRequest(ApiModel):
    email: Email
    password: Password


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: Name


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class ResetPasswordRequest(ApiModel):
    email: Email
    code: OneTimeCode
    new_password: NewPassword


class IssuedResetCode(ApiModel):
    code: str
    expires_at: datetime


class Account(ApiModel):
    user_id: UUID
    email: str
    display_name: str
    member: MemberRecord | None


class SessionGrant(Account):
    token: str
