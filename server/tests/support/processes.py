"""Real API, worker and Redis processes on a test's database and media directory."""

import os

import psutil

from dev.processes import (
    LOOPBACK_ADDRESS,
    find_free_port,
    is_listening,
    kill_process_tree,
    wait_until,
)
from dev.test_server import WORKER_COMMANDS, start_module

ENTRY_MODULE = "tests.support.fake_engines"
JOB_WORKER_COMMAND, MAINTENANCE_WORKER_COMMAND = (
    command.replace("sayline.worker", ENTRY_MODULE) for command in WORKER_COMMANDS
)


def get_stall_path(settings):
    """File jobs of these workers stall while this file exists."""
    return settings.media_directory.with_name("stall")


class ServerProcesses:
    def __init__(self, settings):
        self.settings = settings
        self.processes = []

    def start_redis(self):
        """Point the settings at a Redis server that the test may empty."""
        port = find_free_port()
        command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
        self.processes.append(psutil.Popen(command))
        wait_until(lambda: is_listening(port))
        self.settings.redis_url = f"redis://{LOOPBACK_ADDRESS}:{port}"

    def start_api(self):
        """Return the address of a new API process."""
        port = find_free_port()
        self.start_command(f"uvicorn --factory {ENTRY_MODULE}:create_api_app --port {port}")
        wait_until(lambda: is_listening(port))
        return f"{LOOPBACK_ADDRESS}:{port}"

    def start_job_worker(self, concurrency=1):
        return self.start_command(f"{JOB_WORKER_COMMAND} --concurrency {concurrency}")

    def start_maintenance_worker(self):
        return self.start_command(MAINTENANCE_WORKER_COMMAND)

    def start_command(self, command):
        environment = os.environ | {
            "DATABASE_URL": self.settings.database_url,
            "MEDIA_DIRECTORY": str(self.settings.media_directory),
            "REDIS_KEY_PREFIX": self.settings.redis_key_prefix,
            "REDIS_URL": self.settings.redis_url,
            "SECRET_KEY": self.settings.secret_key.get_secret_value(),
        }
        self.processes.append(psutil.Process(start_module(command, environment).pid))
        return self.processes[-1]

    def kill_all(self):
        for process in reversed(self.processes):
            kill_process_tree(process)
