const FILE_SCHEME = 'file://';

export const encodePath = (path: string): string =>
  path.split('/').map(encodeURIComponent).join('/');

export const getFileUri = (path: string): string =>
  `${FILE_SCHEME}${encodePath(path)}`;

/** Native libraries return a plain path or a file URI, depending on the platform. */
export const getFilePath = (pathOrUri: string): string => {
  if (pathOrUri.startsWith('/')) {
    return pathOrUri;
  }
  if (pathOrUri.startsWith(FILE_SCHEME)) {
    return decodeURIComponent(pathOrUri.slice(FILE_SCHEME.length));
  }
  throw new Error(
    `pathOrUri "${pathOrUri}" is neither an absolute path nor a file URI`,
  );
};
