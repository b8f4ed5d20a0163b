import os
import re
import subprocess
import sys

import pytest

from dev.migrate import SERVER_DIRECTORY
from dev.server_process import WAIT_TIMEOUT_SECONDS
from tourcheck.config import ApiSettings, WorkerSettings, load_settings


@pytest.fixture(scope="module")
def log_without_settings():
    return subprocess.run(
        [sys.executable, "-m", "uvicorn", "tourcheck.main:app", "--port=0", "--workers=2"],
        cwd=SERVER_DIRECTORY,
        env={"PATH": os.environ["PATH"]},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    ).stderr


def test_missing_variable_stops_server_with_workers(log_without_settings):
    assert "failed to start, stopping the parent process" in log_without_settings


def test_server_names_every_missing_variable(log_without_settings):
    assert set(re.findall(r"(\w+): Field required", log_without_settings)) == {
        "DATABASE_URL",
        "JWT_SECRET",
        "PASSKEY_DOMAIN",
        "REDIS_URL",
        "SMTP_HOST",
        "MAIL_FROM",
    }


def test_list_that_is_not_json_exits_naming_it(monkeypatch):
    monkeypatch.setenv("IOS_APP_IDS", "ABCDE12345.com.example.app")

    with pytest.raises(SystemExit, match=r"expected JSON.*ios_app_ids"):
        load_settings(ApiSettings)


def test_example_file_lists_every_variable():
    example_text = (SERVER_DIRECTORY / ".env.example").read_text()

    names = re.findall(r"^(\w+)=", example_text.lower(), re.MULTILINE)

    assert set(names) == {*ApiSettings.model_fields, *WorkerSettings.model_fields}
