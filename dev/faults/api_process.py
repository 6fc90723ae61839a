"""The production server, started with the command of docs/operating.md."""

import os
import re
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress

from dev.database import REPOSITORY_ROOT
from dev.faults.polling import wait_until

WORKER_COUNT = 2
UVICORN_ARGUMENTS = [
    "salonside.main:create_production_app",
    "--factory",
    f"--workers={WORKER_COUNT}",
    "--ws-max-size=4096",
    "--ws-per-message-deflate=false",
    "--timeout-keep-alive=75",
    "--timeout-graceful-shutdown=15",
    "--timeout-worker-healthcheck=30",
]


class ApiProcess:
    def __init__(self, process, port, log_path):
        self.process = process
        self.address = ("127.0.0.1", port)
        self.url = f"http://127.0.0.1:{port}"
        self.socket_url = f"ws://127.0.0.1:{port}/events"
        self._log_path = log_path
        self._killed_pids = []

    def read_log(self):
        return self._log_path.read_text()

    def list_worker_pids(self):
        """Return the living workers, oldest first."""
        started_pids = map(int, re.findall(r"Started server process \[(\d+)\]", self.read_log()))
        return [pid for pid in started_pids if pid not in self._killed_pids]

    async def wait_for_workers(self):
        start_count = WORKER_COUNT + len(self._killed_pids)
        await wait_until(lambda: self.read_log().count("startup complete") == start_count)

    def kill_worker(self, pid):
        os.kill(pid, signal.SIGKILL)
        self._killed_pids.append(pid)


def _find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return probe.getsockname()[1]


@contextmanager
def run_api_process(environment, log_path):
    port = _find_free_port()
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *UVICORN_ARGUMENTS, f"--port={port}"],
            cwd=REPOSITORY_ROOT / "server",
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        yield ApiProcess(process, port, log_path)
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
