import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createMemoryFileStorage } from '../../../dev/fakes/memoryFileStorage';

const FONT_DIRECTORY = join(__dirname, '../../../src/assets/fonts');

/** Uses synchronous Node APIs, because a wait under fake timers can expire before real I/O ends. */
export const createTestFileStorage = () =>
  createMemoryFileStorage({
    hashBytes: async bytes => createHash('sha256').update(bytes).digest('hex'),
    readFontAsset: async fileName =>
      new Uint8Array(readFileSync(join(FONT_DIRECTORY, fileName))),
    getEntryUri: path => `file://${path}`,
  });
