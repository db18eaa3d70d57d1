// Hermes lacks these globals. They load on first use, so that launch does not evaluate them.

/** Also replaces an engine's own decoder: Node 20's misreads `€` in Windows-1252. */
export const installTextDecoder = async (): Promise<void> => {
  const { TextDecoder } = await import('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { TextDecoder });
};

export const installStructuredClone = async (): Promise<void> => {
  if (!('structuredClone' in globalThis)) {
    const { default: structuredClone } =
      await import('@ungap/structured-clone');
    Object.assign(globalThis, { structuredClone });
  }
};
