import type { Instrument } from '@/types/instruments';
import { MAX_RATING, type Condition } from '@/types/records/catalog';

import { getPhraseKey, indexVocabulary } from './vocabulary';

const CONDITIONS = indexVocabulary<Condition>({
  mint: `mint, new, brand new, like new, as new, near mint, nm, neu, neuwertig, neuf, nuevo, nuovo, novo, nieuw`,
  excellent: `excellent, exc, ex, ausgezeichnet, excelente, eccellente, ottimo, uitstekend`,
  very_good: `very good, vg, vgc, sehr gut, très bon, muy bueno, molto buono, muito bom, zeer goed`,
  good: `good, gut, bon, bueno, buono, bom, goed`,
  fair: `fair, acceptable, akzeptabel, correct, aceptable, discreto, redelijk`,
  poor: `poor, bad, schlecht, mauvais, malo, scarso, slecht`,
  not_working: `not working, non functioning, broken, for parts, defekt, en panne, averiado, guasto, defect`,
});

const ANSWERS = indexVocabulary({
  yes: `yes, y, true, t, 1, x, ja, j, wahr, oui, vrai, sí, verdadero, vero, sim`,
  no: `no, n, false, f, 0, nein, falsch, non, faux, falso, não, nee`,
});

const STATUSES = indexVocabulary<Instrument['status']>({
  owned: `owned, own, have, keep, keeper, current, active, in collection, not sold, unsold`,
  sold: `sold, verkauft, vendu, vendue, vendido, vendida, venduto, verkocht`,
});

export const isSoldLabel = (cell: string): boolean =>
  /^\W*(sold( (gear|items|instruments))?|verkauft|vendus?|vendidos?|vendut[oi]|verkocht)\W*$/i.test(
    cell,
  );

// Each function below returns undefined for text that it does not recognize.

export const readCondition = (text: string): Condition | undefined =>
  CONDITIONS.get(getPhraseKey(text).replace(/^used|condition$|etat$/g, ''))
    ?.value;

export const readYesOrNo = (text: string): boolean | undefined => {
  if (/^[✓✔✅☑★⭐♥❤*]\uFE0F?$/.test(text)) {
    return true;
  }
  const answer = ANSWERS.get(getPhraseKey(text));
  return answer && answer.value === 'yes';
};

/** `yesMeansSold` is false under a header such as `Still owned`. */
export const readIsSold = (
  text: string,
  yesMeansSold: boolean,
): boolean | undefined => {
  const status = STATUSES.get(getPhraseKey(text));
  if (status) {
    return status.value === 'sold';
  }
  const answer = readYesOrNo(text);
  return answer === undefined ? undefined : answer === yesMeansSold;
};

/** Reads `4`, `4 stars`, `8/10` and `★★★★☆` as 4. The result may be fractional or out of range. */
export const readRating = (text: string): number | undefined => {
  if (/^([★⭐*☆ ]\uFE0F?)+$/.test(text)) {
    return text.replace(/[^★⭐*]/g, '').length;
  }
  const [, score, scale = MAX_RATING] =
    /^(-?\d+(?:[.,]\d+)?)(?: ?(?:\/|of|out of) ?(\d+))?(?: ?(?:stars?|★))?$/i.exec(
      text,
    ) ?? [];
  return score === undefined
    ? undefined
    : (Number(score.replace(',', '.')) * MAX_RATING) / Number(scale);
};
