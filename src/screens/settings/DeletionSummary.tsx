import type { ReactNode } from 'react';

import { Typography } from '@/components/base/Typography';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';

export const DeletionSummary = (): ReactNode => (
  <>
    <SectionHeader title="Start over on this device" />
    <Typography color="textMuted">
      Tonecase goes back to how it was when you installed it. This deletes:
    </Typography>
    <RowGroup>
      <ListRow
        icon="guitar-electric"
        title="Your gear"
        subtitle="With its photos, values and history"
      />
      <ListRow
        icon="playlist-music-outline"
        title="Your plans"
        subtitle="Wishlists, shows and songs"
      />
      <ListRow
        icon="cog-outline"
        title="Your settings"
        subtitle="With brands, tags, locations and types"
      />
    </RowGroup>
  </>
);
