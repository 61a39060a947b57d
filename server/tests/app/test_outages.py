import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import log_in
from tests.support.tcp_proxy import run_tcp_proxy
from tests.support.transcripts import build_segments


@pytest.fixture
def database_proxy(settings):
    with run_tcp_proxy(settings.database_url, 5432) as proxy:
        settings.database_url = proxy.url
        yield proxy


@pytest.fixture
def redis_proxy(settings):
    with run_tcp_proxy(settings.redis_url, 6379) as proxy:
        settings.redis_url = proxy.url
        yield proxy


@pytest.mark.parametrize("path", ["/ready", "/transcripts"])
def test_postgresql_outage_gives_503(database_proxy, client, path):
    client.get(path).raise_for_status()

    with database_proxy.simulate_outage():
        response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_process_stays_healthy_without_postgresql(database_proxy, client):
    with database_proxy.simulate_outage():
        assert client.get("/health").json() == {"status": "ok"}


def test_first_request_after_a_postgresql_restart_succeeds(database_proxy, client):
    client.get("/transcripts").raise_for_status()

    with database_proxy.simulate_outage():
        pass

    assert client.get("/transcripts").status_code == 200


def test_readiness_is_degraded_until_redis_returns(redis_proxy, client):
    with redis_proxy.simulate_outage():
        assert client.get("/ready").json() == {"status": "degraded"}

    assert client.get("/ready").json() == {"status": "ok"}


def test_user_can_sign_in_and_start_captions_without_redis(redis_proxy, client, account):
    body = {"id": str(uuid.uuid4()), "source": "live", "language": "en"}

    with redis_proxy.simulate_outage():
        assert log_in(client, account.email).status_code == 200
        assert client.post("/transcripts", json=body).status_code == 201


def test_rate_limits_hold_without_redis(redis_proxy, client, account, settings):
    settings.rate_limit_login_per_email = "1/hour"

    with redis_proxy.simulate_outage():
        status_codes = [log_in(client, account.email).status_code for _ in range(2)]

    assert status_codes == [200, 429]


def test_burst_larger_than_the_thread_and_connection_pools_completes(client, insert_transcript):
    url = f"/transcripts/{insert_transcript(build_segments('Hello'))}"

    with ThreadPoolExecutor(120) as executor:
        responses = list(executor.map(client.get, [url] * 120))

    assert {response.status_code for response in responses} == {200}
