"""Renews a lease and stores the job's progress from a background thread."""

import threading
from collections.abc import Callable
from typing import Self

import structlog
from sqlalchemy.exc import OperationalError

from sayline.database import SessionFactory
from sayline.jobs.leases import Lease, LeaseLostError, renew_lease

INTERVAL_SECONDS = 1

logger = structlog.get_logger()


class Heartbeat:
    def __init__(self, session_factory: SessionFactory, lease: Lease) -> None:
        self._session_factory = session_factory
        self._lease = lease
        self._progress_percent = 0
        self._lease_error: LeaseLostError | None = None
        self._stopped = threading.Event()
        self._thread = threading.Thread(target=self._renew_until_stopped, daemon=True)

    def __enter__(self) -> Self:
        self._thread.start()
        return self

    def __exit__(self, *_: object) -> None:
        self._stopped.set()
        self._thread.join()

    def track_stage(self, start_percent: int, end_percent: int) -> Callable[[float], None]:
        """Return a progress callback, which raises `LeaseLostError` to cancel the stage."""

        def report_progress(fraction: float) -> None:
            if self._lease_error is not None:
                raise self._lease_error
            percent = start_percent + int(fraction * (end_percent - start_percent))
            self._progress_percent = max(self._progress_percent, percent)

        return report_progress

    def _renew_until_stopped(self) -> None:
        while not self._stopped.wait(INTERVAL_SECONDS):
            try:
                with self._session_factory() as session:
                    renew_lease(session, self._lease, self._progress_percent)
            except LeaseLostError as error:
                self._lease_error = error
                return
            except OperationalError:
                logger.warning("lease_renewal_failed", transcript_id=str(self._lease.transcript_id))
