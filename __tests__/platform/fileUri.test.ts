import { getFilePath, getFileUri } from '@/platform/fileUri';

it('percent-encodes the reserved characters of a path', () => {
  expect(getFileUri('/cache/Gig #2 100%?.pdf')).toBe(
    'file:///cache/Gig%20%232%20100%25%3F.pdf',
  );
});

it('decodes a file URI into a path', () => {
  expect(getFilePath('file:///cache/H%C3%B6fner%20bass.jpg')).toBe(
    '/cache/Höfner bass.jpg',
  );
});

it('does not decode a plain path', () => {
  expect(getFilePath('/cache/100%20.jpg')).toBe('/cache/100%20.jpg');
});

it('rejects a content URI, which has no path', () => {
  expect(() => getFilePath('content://media/42')).toThrow(
    'neither an absolute path nor a file URI',
  );
});
