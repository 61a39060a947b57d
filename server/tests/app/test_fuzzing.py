"""A short, seeded Schemathesis run. docs/deployment.md has the command for a long one."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from sayline.openapi import create_openapi_document
from sayline.router import create_router
from tests.support.transcripts import build_segments

# These two would revoke the token that the remaining examples use.
schema = schemathesis.openapi.from_dict(create_openapi_document(create_router())).exclude(
    operation_id=["logOut", "deleteAccount"]
)


@pytest.fixture
def transcript_id(insert_transcript):
    """A stored transcript, so that requests get past the 404 that a generated ID would give."""
    return insert_transcript(build_segments("One", "Two"))


# Schemathesis builds its request arguments for the requests package, not for httpx.
@pytest.mark.filterwarnings("ignore:Setting per-request cookies", "ignore:Use 'content=")
@schema.parametrize()
@hypothesis.settings(
    max_examples=5,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, client, transcript_id):
    if case.path.startswith("/transcripts/{id}"):
        case.path_parameters["id"] = str(transcript_id)

    response = client.request(**case.as_transport_kwargs(base_url=str(client.base_url)))

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
