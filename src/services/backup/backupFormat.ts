// docs/backup-format.md describes the format and lists these limits.

const MEGABYTE = 1024 * 1024;

/** Increase it when an older app cannot read the records, as with a new entity. */
export const SCHEMA_VERSION = 2;

export const DATA_FILE_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

export const MAX_ENTRY_COUNT = 250_000;
export const MAX_DATA_BYTES = 128 * MEGABYTE;
export const MAX_TOTAL_BYTES = 32 * 1024 * MEGABYTE;
/** JPEG files hardly compress, so a higher ratio outside data.json means a zip bomb. */
export const MAX_COMPRESSION_RATIO = 20;
