"""The base class and field types shared by all request and response schemas."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain NUL")
    return value


# A length constraint also makes pydantic reject lone surrogates, which psycopg cannot encode.
Text = Annotated[str, StringConstraints(min_length=0), AfterValidator(reject_nul)]
"""A string that PostgreSQL can store."""

TrimmedText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1), AfterValidator(reject_nul)
]
"""`Text` without surrounding whitespace, and not empty."""

LanguageCode = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}$")]


class ErrorResponse(Schema):
    """Some codes add detail fields, such as `overageBytes` or `retryAfterSeconds`."""

    model_config = ConfigDict(extra="allow")

    code: str
    message: str
