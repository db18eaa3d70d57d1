import secrets
from dataclasses import fields
from datetime import datetime
from functools import cache
from uuid import UUID

import orjson
from sqlalchemy import (
    JSON,
    Boolean,
    Select,
    Text,
    bindparam,
    cast,
    column,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth.accounts import require_account
from tonecase.errors import PayloadTooLargeError, QuotaExceededError
from tonecase.media.service import mark_referenced
from tonecase.sync.cursor import resolve_cursor
from tonecase.sync.events import publish_change
from tonecase.sync.limits import MAX_PUSH_RECORD_COUNT
from tonecase.sync.models import Push, Record
from tonecase.sync.parsing import ParsedRecord, parse_record
from tonecase.sync.schemas import PushRequest, RejectedRecord


async def apply_push(
    session: AsyncSession,
    account_id: UUID,
    request: PushRequest,
    max_account_record_count: int,
    now: datetime,
) -> list[RejectedRecord]:
    """Stores each valid record that is newer than its stored version; returns the invalid ones."""
    if len(request.records) > MAX_PUSH_RECORD_COUNT:
        raise PayloadTooLargeError(
            f"records has {len(request.records)} items; the maximum is {MAX_PUSH_RECORD_COUNT}"
        )
    results = [parse_record(raw_record) for raw_record in request.records]
    records = [result for result in results if isinstance(result, ParsedRecord)]
    await _store_records(
        session,
        account_id,
        _select_newest_versions(records),
        request.since,
        max_account_record_count,
        now,
    )
    return [result for result in results if isinstance(result, RejectedRecord)]


def _select_newest_versions(records: list[ParsedRecord]) -> list[ParsedRecord]:
    """Keeps one version per key, because an upsert cannot affect a row twice."""
    newest_by_key: dict[tuple[str, str], ParsedRecord] = {}
    for record in records:
        key = (record.entity, record.id)
        newest = newest_by_key.setdefault(key, record)
        if (record.updated_at, record.change_id) > (newest.updated_at, newest.change_id):
            newest_by_key[key] = record
    return list(newest_by_key.values())


async def _store_records(
    session: AsyncSession,
    account_id: UUID,
    records: list[ParsedRecord],
    since: str | None,
    max_account_record_count: int,
    now: datetime,
) -> None:
    # The row lock makes pushes commit in sequence order, so a pull never skips a record.
    account = await require_account(session, account_id, for_update=True)
    pulled_sequence = account.last_sequence
    if since is not None:
        pulled_sequence = (await resolve_cursor(session, account_id, since)).record_sequence
    result = await session.execute(
        _build_upsert_statement(),
        {
            "account_id": account_id,
            "previous_sequence": account.last_sequence,
            "pulled_sequence": pulled_sequence,
            "records_json": orjson.dumps(records).decode(),
        },
    )
    last_sequence, inserted_count = result.one()
    if last_sequence is None:
        return
    if inserted_count > 0 and account.record_count + inserted_count > max_account_record_count:
        raise QuotaExceededError(f"The account would exceed {max_account_record_count} records")

    account.last_sequence = last_sequence
    account.record_count += inserted_count
    session.add(
        Push(
            account_id=account_id,
            last_sequence=last_sequence,
            nonce=secrets.token_hex(8),
            created_at=now,
        )
    )
    media_keys = [key for record in records for key in record.media_keys]
    await mark_referenced(session, account_id, media_keys)
    await publish_change(session, account_id)
    await session.commit()


@cache
def _build_upsert_statement() -> Select[int | None, int]:
    """Selects the last sequence written (NULL if no record was) and the new row count."""
    field_names = [field.name for field in fields(ParsedRecord)]
    incoming = (
        func.json_to_recordset(cast(bindparam("records_json", type_=Text), JSON))
        .table_valued(*(column(name, Record.__table__.c[name].type) for name in field_names))
        .render_derived(with_types=True)
    )
    sequence = bindparam("previous_sequence", type_=Record.sequence.type) + func.row_number().over()
    insertion = insert(Record).from_select(
        ["account_id", "sequence", *field_names],
        select(bindparam("account_id", type_=Record.account_id.type), sequence, incoming),
    )
    pushed = insertion.excluded
    is_newer = tuple_(pushed.updated_at, pushed.change_id) > tuple_(
        Record.updated_at, Record.change_id
    )
    is_pulled = Record.sequence <= bindparam("pulled_sequence")
    # PostgreSQL leaves the system column xmax at 0 on a row that the upsert did not update.
    is_inserted = literal_column("xmax = 0", Boolean).label("is_inserted")
    written = (
        insertion.on_conflict_do_update(
            index_elements=[Record.account_id, Record.entity, Record.id],
            set_={value.name: value for value in pushed if not value.primary_key},
            where=is_newer & is_pulled,
        )
        .returning(Record.sequence, is_inserted)
        .cte("written")
    )
    return select(func.max(written.c.sequence), func.count().filter(written.c.is_inserted))
