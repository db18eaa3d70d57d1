/** Compares JSON values by content. Key order matters, which edits by spread preserve. */
export const isSameJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Returns the fields of `submitted` that differ from `initial`. An editor saves only these,
 * so a change that synced in while it was open survives.
 */
export const pickChangedFields = <Values extends object>(
  initial: NoInfer<Values>,
  submitted: Values,
): Partial<Values> => {
  const changes: Partial<Values> = {};
  for (const key in submitted) {
    if (!isSameJson(initial[key], submitted[key])) {
      changes[key] = submitted[key];
    }
  }
  return changes;
};
