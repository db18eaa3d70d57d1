from typing import Annotated

from fastapi import UploadFile
from pydantic import StringConstraints

from tonecase.schemas import ApiModel

MEDIA_KEY_PATTERN = r"^[0-9a-f]{64}$"

# The SHA-256 of a file's bytes.
MediaKey = Annotated[str, StringConstraints(pattern=MEDIA_KEY_PATTERN)]


class MediaUpload(ApiModel):
    file: UploadFile


class MissingMediaResponse(ApiModel):
    media_keys: list[str]
