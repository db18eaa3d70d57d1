import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import type { CollectionCriteria } from '@/hooks/collection/useCollectionCriteria';
import type { CollectionOverview } from '@/types/collection';
import { listCategories } from '@/utils/collection/filters';
import { TYPE_CATEGORIES } from '@/utils/typeCategories';

type QuickChipsProps = {
  criteria: CollectionCriteria;
  overview: CollectionOverview;
};

export const QuickChips = ({
  criteria: { filter, updateFilter },
  overview,
}: QuickChipsProps): ReactNode => (
  <ChipRow>
    <Chip
      label="All"
      selected={!filter.favoritesOnly && filter.category === null}
      onPress={() => updateFilter({ favoritesOnly: false, category: null })}
    />
    <Chip
      label="Favorites"
      icon={filter.favoritesOnly ? 'heart' : 'heart-outline'}
      selected={filter.favoritesOnly}
      onPress={() => updateFilter({ favoritesOnly: !filter.favoritesOnly })}
    />
    {listCategories(overview, filter).map(category => {
      const isSelected = category === filter.category;
      return (
        <Chip
          key={category}
          label={TYPE_CATEGORIES[category].label}
          selected={isSelected}
          onPress={() =>
            updateFilter({ category: isSelected ? null : category })
          }
        />
      );
    })}
  </ChipRow>
);
