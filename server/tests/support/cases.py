import json

from dev.migrate import SERVER_DIRECTORY


def read_cases(file_name):
    """Read a table of cases that the app's tests also run."""
    return json.loads((SERVER_DIRECTORY.parent / "tests" / "cases" / file_name).read_bytes())
