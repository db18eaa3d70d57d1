import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { Artwork } from '@/types/illustrations';

import { EmptyState } from './EmptyState';

const ARTWORK: Artwork = { illustration: 'road-case', tint: '#5B6470' };

type MissingStateProps = {
  /** Lowercase noun for the record, such as "show". */
  recordName?: string;
};

export const MissingState = ({
  recordName = 'item',
}: MissingStateProps): ReactNode => {
  const navigation = useNavigation();

  return (
    <EmptyState
      artwork={ARTWORK}
      title={`This ${recordName} no longer exists`}
      message="It was deleted, here or on another device."
      secondaryAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
};
