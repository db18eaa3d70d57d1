export const getParentDirectory = (path: string): string =>
  path.slice(0, Math.max(path.lastIndexOf('/'), 0));

export const getFileName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);
