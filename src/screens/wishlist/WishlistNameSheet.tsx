import type { ComponentProps, ReactNode } from 'react';

import { PromptSheet } from '@/components/sheets/PromptSheet';

/** A name has to fit in a chip. */
const MAX_NAME_LENGTH = 40;

export const WishlistNameSheet = (
  props: ComponentProps<typeof PromptSheet>,
): ReactNode => (
  <PromptSheet
    placeholder="Next up, Someday, Studio…"
    maxLength={MAX_NAME_LENGTH}
    {...props}
  />
);
