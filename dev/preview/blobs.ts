export const createBlob = (bytes: Uint8Array, type?: string): Blob =>
  new Blob([new Uint8Array(bytes)], { type });

export const readBlobBytes = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());
