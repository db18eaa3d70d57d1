/** Joins the parts that are present: `Fender · 1964`. */
export const joinWithDots = (
  parts: (string | number | null | undefined | false)[],
): string => parts.filter(Boolean).join(' · ');
