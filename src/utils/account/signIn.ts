import { z } from 'zod';

import { ApiError } from '@/types/backend';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 60;

const INVALID_EMAIL_MESSAGE = 'Enter an email address like you@example.com';

export const signInFormSchema = z.object({
  // The server has the full rules, including international addresses.
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

/** Keeps the digits of typed or pasted text, such as `123 456` or the email's subject. */
export const parseCodeInput = (text: string): string =>
  text.replace(/\D/g, '').slice(0, CODE_LENGTH);

const formatWaitTime = (seconds: number): string => {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) {
    return 'a minute';
  }
  return minutes <= 60
    ? `${minutes} minutes`
    : `${Math.ceil(minutes / 60)} hours`;
};

export const describeSignInError = (error: unknown): string => {
  if (!(error instanceof ApiError)) {
    return 'Couldn’t sign in on this device. Check your free storage, then try again.';
  }
  switch (error.status) {
    case null:
      return 'Can’t reach Tonecase. Check your connection, then try again.';
    case 400:
      return 'That code is wrong or has expired.';
    case 422:
      return INVALID_EMAIL_MESSAGE;
    case 429:
      return `Too many tries. Try again in ${formatWaitTime(error.retryAfterSeconds ?? 0)}.`;
    default:
      return 'The server has a problem. Try again later.';
  }
};
