"""Prints the OpenAPI document. It needs no database."""

import json

from dev.app import create_dev_app
from dev.database import DEFAULT_DATABASE_URL

if __name__ == "__main__":
    print(json.dumps(create_dev_app(DEFAULT_DATABASE_URL).openapi(), indent=2))
