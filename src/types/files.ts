export type FileEntry = {
  name: string;
  path: string;
  sizeBytes: number;
  isDirectory: boolean;
};

/** Every path is absolute, with no URI scheme and no percent-encoding. */
export type FileStorage = {
  documentDirectory: string;
  /** The system may empty this directory while the app is not running. */
  cacheDirectory: string;
  exists: (path: string) => Promise<boolean>;
  /** Creates missing parents, and succeeds when the directory exists. */
  createDirectory: (path: string) => Promise<void>;
  /** Returns the direct children, or an empty array for a missing directory. */
  listDirectory: (path: string) => Promise<FileEntry[]>;
  readText: (path: string) => Promise<string>;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Appends UTF-8 text, creating the file when it is missing. */
  appendText: (path: string, text: string) => Promise<void>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Replaces an existing `targetPath`. */
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Replaces an existing `targetPath`. */
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Deletes a file or a directory tree, and succeeds when it is missing. */
  deletePath: (path: string) => Promise<void>;
  /** Returns the SHA-256 of the file's bytes in lowercase hexadecimal. */
  hashFile: (path: string) => Promise<string>;
  /** Reads a font that ships with the app, such as `Inter-Regular.ttf`. */
  readFontAsset: (fileName: string) => Promise<Uint8Array>;
  /** Returns the URI that an `Image` loads the file from. */
  getFileUri: (path: string) => string;
};

export type ProgressOptions = {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Aborting it rejects the operation with `CancelledError`. */
  signal: AbortSignal;
};

export type ZipEntry = {
  path: string;
  uncompressedSizeBytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
};

/** Reading a file that is not a complete zip rejects with `CorruptArchiveError`. */
export type ZipArchiver = {
  /** The children of `sourceDirectory` become the root entries of the archive. */
  createArchive: (
    sourceDirectory: string,
    archivePath: string,
    options: ProgressOptions,
  ) => Promise<void>;
  listEntries: (archivePath: string) => Promise<ZipEntry[]>;
  extractArchive: (
    archivePath: string,
    targetDirectory: string,
    options: ProgressOptions,
  ) => Promise<void>;
};

export type PickedDocument = { path: string; name: string; sizeBytes: number };

export type DocumentPicker = {
  /** Copies the chosen file into the cache directory. Returns null when cancelled. */
  pickDocument: () => Promise<PickedDocument | null>;
};

export type ShareOutcome = 'shared' | 'dismissed';

export type ShareSheet = {
  /** `path` must be in the cache directory, the only one that Android shares from. */
  shareFile: (path: string, mimeType: string) => Promise<ShareOutcome>;
  shareText: (text: string) => Promise<ShareOutcome>;
};

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; paths: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export type PhotoPicker = {
  /** The returned files are temporary. The camera returns one. */
  pickPhotos: (source: PhotoSource, limit: number) => Promise<PhotoPickResult>;
  /**
   * Returns the path of a temporary cropped copy, or null when cancelled.
   * Rejects with `PermissionDeniedError` when the cropper lacks storage access.
   */
  cropPhoto: (path: string) => Promise<string | null>;
  openSystemSettings: () => Promise<void>;
};

export type ResizedImage = { path: string; width: number; height: number };

export type ImageResizer = {
  /**
   * Writes an upright JPEG without metadata to the cache directory. Never upscales.
   * `quality` is from 0 to 100.
   */
  resizeToJpeg: (
    path: string,
    options: { maxEdgePixels: number; quality: number },
  ) => Promise<ResizedImage>;
};
