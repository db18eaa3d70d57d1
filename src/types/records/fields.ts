import { z } from 'zod';

export const MAX_AMOUNT_CENTS = 99_999_999_999_999;

export const idSchema = z.string().regex(/^[!-~]{1,128}$/);

export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date();

/** Epoch milliseconds, within the four-digit years that a calendar date can hold. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** The SHA-256 of a photo file, in lowercase hexadecimal. */
export const mediaKeySchema = z.string().regex(/^[0-9a-f]{64}$/);

export const nameSchema = z.string().min(1);
