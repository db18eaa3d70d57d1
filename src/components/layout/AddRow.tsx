import type { ReactNode } from 'react';

import { ListRow } from './ListRow';

type AddRowProps = { title: string; subtitle?: string; onPress: () => void };

export const AddRow = (props: AddRowProps): ReactNode => (
  <ListRow {...props} icon="plus" iconColor="accent" chevron={false} />
);
