import io
import shlex
import sys

import pytest

from tourcheck.cli import main


@pytest.fixture
def run_cli(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    def run_command(command, stdin=""):
        monkeypatch.setattr(sys, "stdin", io.StringIO(stdin))
        main(shlex.split(command))

    return run_command
