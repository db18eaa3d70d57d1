from typing import Annotated, Any, Literal

from pydantic import ConfigDict, Field, SkipValidation

from tonecase.auth.schemas import Token
from tonecase.media.schemas import MediaKey
from tonecase.schemas import ApiModel

JAVASCRIPT_MAX_SAFE_INTEGER = 2**53 - 1

Identifier = Annotated[str, Field(pattern=r"^[ -~]+$", max_length=128)]
EpochMilliseconds = Annotated[int, Field(ge=0, le=JAVASCRIPT_MAX_SAFE_INTEGER)]
RejectionCode = Literal["invalid_record", "record_too_large"]


class SyncRecord(ApiModel):
    model_config = ConfigDict(strict=True)

    entity: Identifier
    id: Identifier
    updated_at: EpochMilliseconds
    change_id: Identifier
    deleted: bool
    data: dict[str, Any]
    media_keys: list[MediaKey]


class PushRequest(ApiModel):
    # `parse_record` validates each record separately, so that an invalid one fails alone.
    records: list[SkipValidation[SyncRecord]]
    since: str | None = None


class RejectedRecord(ApiModel):
    entity: str
    id: str
    code: RejectionCode


class PushResponse(ApiModel):
    rejected_records: list[RejectedRecord]


class PullResponse(ApiModel):
    records: list[SyncRecord]
    cursor: str
    has_more: bool
    server_time: EpochMilliseconds


class SubscribeMessage(ApiModel):
    """The client's first message on the WebSocket `/sync/events`."""

    access_token: Token


class ChangedEvent(ApiModel):
    """Sent on `/sync/events` on subscription, then whenever the account's data changes."""

    type: Literal["changed"]
