type Parts = (string | number | null | undefined | false)[];

/** Joins the parts that are present: `Fender · 1964`. */
export const joinWithDots = (parts: Parts): string =>
  parts.filter(Boolean).join(' · ');

/** Joins the parts that are present, as in an accessibility label: `Fender, 1964`. */
export const joinWithCommas = (parts: Parts): string =>
  parts.filter(Boolean).join(', ');
