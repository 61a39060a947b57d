import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from sayline.schemas import Schema, Text

MAX_PASSWORD_LENGTH = 256

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[Text, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]


class RegisterRequest(Schema):
    email: Email
    password: NewPassword


class LoginRequest(Schema):
    email: Email
    password: Annotated[Text, Field(max_length=MAX_PASSWORD_LENGTH)]


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: Annotated[Text, Field(max_length=32, description="The 8 digits from the mail.")]
    password: NewPassword


class User(Schema):
    id: uuid.UUID
    email: str
    created_at: datetime
    storage_used_bytes: int
    storage_quota_bytes: int


class AuthResult(Schema):
    token: str
    user: User
