/** Returns null when `value` is unset or empty. */
export const parseUrlSetting = (
  name: string,
  value: string | undefined,
  { requireHttps }: { requireHttps: boolean },
): string | null => {
  if (!value) {
    return null;
  }
  const prefixes = requireHttps ? ['https://'] : ['https://', 'http://'];
  if (!prefixes.some(prefix => value.startsWith(prefix))) {
    throw new Error(
      `${name} "${value}" must start with ${prefixes.join(' or ')}`,
    );
  }
  return value;
};
