"""Prints the OpenAPI document: `python -m kinvass.openapi`."""

import json

from kinvass.main import create_unconfigured_app

if __name__ == "__main__":
    print(json.dumps(create_unconfigured_app().openapi(), indent=2))
