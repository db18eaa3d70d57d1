import json
from dataclasses import dataclass

from tonecase.sync.limits import MAX_RECORD_BYTES
from tonecase.sync.schemas import RejectedRecord, RejectionCode, SyncRecord

# Not orjson, which rejects lone surrogates and integers above 64 bits.
_data_encoder = json.JSONEncoder(ensure_ascii=False, allow_nan=False, separators=(",", ":"))


@dataclass
class ParsedRecord:
    """A valid record, whose fields are the columns of `Record` that a client determines."""

    entity: str
    id: str
    updated_at: int
    change_id: str
    deleted: bool
    data: str
    media_keys: list[str]
    byte_count: int


def parse_record(raw_record: object) -> ParsedRecord | RejectedRecord:
    try:
        record = SyncRecord.model_validate(raw_record)
        # For a lone surrogate, "backslashreplace" writes \udXXX, which is also its JSON escape.
        data = _data_encoder.encode(record.data).encode(errors="backslashreplace")
    except (ValueError, RecursionError):
        return _reject_record(raw_record, "invalid_record")

    if record.deleted:
        data = b"{}"
        record.media_keys = []

    ascii_values = [record.entity, record.id, record.change_id, *record.media_keys]
    byte_count = len(data) + sum(map(len, ascii_values))
    if byte_count > MAX_RECORD_BYTES:
        return _reject_record(raw_record, "record_too_large")

    return ParsedRecord(
        entity=record.entity,
        id=record.id,
        updated_at=record.updated_at,
        change_id=record.change_id,
        deleted=record.deleted,
        data=data.decode(),
        media_keys=record.media_keys,
        byte_count=byte_count,
    )


def _reject_record(raw_record: object, code: RejectionCode) -> RejectedRecord:
    return RejectedRecord(
        entity=_get_string_field(raw_record, "entity"),
        id=_get_string_field(raw_record, "id"),
        code=code,
    )


def _get_string_field(raw_record: object, field_name: str) -> str:
    """Returns the field as valid Unicode, or "" if it is missing or not a string."""
    value = raw_record.get(field_name) if isinstance(raw_record, dict) else None
    return value.encode(errors="replace").decode() if isinstance(value, str) else ""
