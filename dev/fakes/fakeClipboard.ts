import type { Clipboard } from '@/types/platform';

type FakeClipboard = Clipboard & { copiedText: string | null };

export const createFakeClipboard = (): FakeClipboard => {
  const clipboard: FakeClipboard = {
    copiedText: null,
    copyText: text => {
      clipboard.copiedText = text;
    },
  };
  return clipboard;
};
