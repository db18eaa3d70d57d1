import asyncio
import os
import re
import shutil
from collections.abc import AsyncIterable
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from tonecase.media.schemas import MEDIA_KEY_PATTERN


class MediaStorage:
    """Files at `accounts/<account id>/<key>`, each renamed from `temporary/` once complete."""

    def __init__(self, media_directory: Path) -> None:
        self._accounts_directory = media_directory / "accounts"
        self._temporary_directory = media_directory / "temporary"

    async def create_directories(self) -> None:
        for directory in (self._accounts_directory, self._temporary_directory):
            await aiofiles.os.makedirs(directory, mode=0o700, exist_ok=True)

    async def find_file(self, account_id: UUID, key: str) -> Path | None:
        path = self._get_account_directory(account_id) / key
        return path if await aiofiles.os.path.isfile(path) else None

    async def get_file_size(self, account_id: UUID, key: str) -> int:
        return await aiofiles.os.path.getsize(self._get_account_directory(account_id) / key)

    async def list_keys(self, account_id: UUID) -> set[str]:
        paths = await _list_paths(self._get_account_directory(account_id), "*")
        return {path.name for path in paths if re.fullmatch(MEDIA_KEY_PATTERN, path.name)}

    async def write_file(self, account_id: UUID, key: str, chunks: AsyncIterable[bytes]) -> None:
        """Writes atomically and durably."""
        account_directory = self._get_account_directory(account_id)
        temporary_path = self._temporary_directory / f"{account_id}.{uuid4()}.part"
        try:
            async with aiofiles.open(temporary_path, "wb") as file:
                async for chunk in chunks:
                    await file.write(chunk)
            await asyncio.to_thread(_fsync_path, temporary_path)
            await aiofiles.os.makedirs(account_directory, exist_ok=True)
            await aiofiles.os.replace(temporary_path, account_directory / key)
            await asyncio.to_thread(_fsync_path, account_directory)
        finally:
            await _delete_path(temporary_path)

    async def delete_file(self, account_id: UUID, key: str) -> None:
        await _delete_path(self._get_account_directory(account_id) / key)

    async def delete_account_files(self, account_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._get_account_directory(account_id))

    async def list_uploading_account_ids(self) -> set[UUID]:
        paths = await _list_paths(self._temporary_directory, "*.part")
        return {UUID(path.name.partition(".")[0]) for path in paths}

    async def delete_temporary_files(self, account_id: UUID) -> None:
        for path in await _list_paths(self._temporary_directory, f"{account_id}.*.part"):
            await _delete_path(path)

    def _get_account_directory(self, account_id: UUID) -> Path:
        return self._accounts_directory / str(account_id)


async def _list_paths(directory: Path, pattern: str) -> list[Path]:
    return await asyncio.to_thread(lambda: list(directory.glob(pattern)))


async def _delete_path(path: Path) -> None:
    await asyncio.to_thread(path.unlink, missing_ok=True)


def _fsync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
