"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from tonecase.api import build_openapi_document

OPENAPI_PATH = Path(__file__).resolve().parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", newline="\n")
