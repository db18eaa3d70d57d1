export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal');
  }
}

export class CorruptArchiveError extends Error {
  constructor(archivePath: string) {
    super(`archivePath "${archivePath}" is not a complete zip archive`);
  }
}

export class RecordNotFoundError extends Error {
  constructor(entity: string, id: string) {
    super(`No live ${entity} record has id "${id}"`);
  }
}

export class DuplicateNameError extends Error {
  constructor(entity: string, name: string) {
    super(`Another ${entity} record already has name "${name}"`);
  }
}

export class PermissionDeniedError extends Error {
  constructor(permission: string) {
    super(`The user denied permission "${permission}"`);
  }
}
