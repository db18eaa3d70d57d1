import type { ReactNode } from 'react';

import { ScrollView } from 'react-native';

import { screenStyles } from '@/components/screen/screenStyles';
import { EmptyState } from '@/components/states/EmptyState';
import type { Artwork } from '@/types/illustrations';

const ARTWORK: Artwork = {
  illustration: 'electric-guitar-single-cut',
  tint: '#C8872E',
};

type EmptyWishlistProps = { onAddItem: () => void };

export const EmptyWishlist = ({ onAddItem }: EmptyWishlistProps): ReactNode => (
  <ScrollView contentContainerStyle={screenStyles.scrollContainer}>
    <EmptyState
      artwork={ARTWORK}
      title="Nothing on this list yet"
      message="Note the gear you’re after, and what you would pay for it."
      action={{ label: 'Add an item', onPress: onAddItem }}
    />
  </ScrollView>
);
