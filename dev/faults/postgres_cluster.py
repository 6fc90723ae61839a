"""A PostgreSQL cluster in a temporary directory, reachable only through its Unix socket."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None

# The statements of docs/operating.md: the server's role can create neither roles nor databases.
SETUP_STATEMENTS = [
    "CREATE ROLE salonside_employee NOLOGIN",
    "CREATE ROLE salonside_manager NOLOGIN",
    "CREATE ROLE salonside LOGIN IN ROLE salonside_employee, salonside_manager",
    "CREATE DATABASE salonside OWNER salonside",
]


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.database_url = f"postgresql://salonside@/salonside?host={directory}&port=5432"
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True)
        self._bin_directory = Path(bin_directory.strip())

    def initialize(self):
        self._run_program("initdb", "--username=postgres", "--auth=trust", "-E", "UTF8", "-N")

    def start(self):
        options = f"-k {self.directory} -p 5432 -c listen_addresses=''"
        self._run_program("pg_ctl", "start", "--log=postgresql.log", "--options", options)

    def stop(self, mode):
        """`mode` is "fast" for a clean shutdown, or "immediate" for a crash."""
        self._run_program("pg_ctl", "stop", "--mode", mode)

    @property
    def is_running(self):
        return (self.directory / "data/postmaster.pid").exists()

    def _run_program(self, program, *arguments):
        subprocess.run(
            [self._bin_directory / program, "--pgdata=data", *arguments],
            cwd=self.directory,
            user=CLUSTER_USER,
            stdout=subprocess.DEVNULL,
            check=True,
            timeout=120,
        )


@contextmanager
def run_postgres_cluster():
    with TemporaryDirectory(prefix="salonside-faults-") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = PostgresCluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            with psycopg.connect(
                cluster.database_url, user="postgres", dbname="postgres", autocommit=True
            ) as connection:
                for statement in SETUP_STATEMENTS:
                    connection.execute(statement)
            yield cluster
        finally:
            if cluster.is_running:
                cluster.stop("immediate")
