import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { CollectionCriteria } from '@/hooks/collection/useCollectionCriteria';
import type { Facet } from '@/types/collection';
import {
  describeFacet,
  listSelectedOptions,
  toggleOption,
} from '@/utils/collection/facets';

type FacetRowProps = {
  facet: Facet;
  criteria: Pick<CollectionCriteria, 'filter' | 'updateFilter'>;
};

export const FacetRow = ({
  facet,
  criteria: { filter, updateFilter },
}: FacetRowProps): ReactNode => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        title={facet.title}
        icon={facet.icon}
        value={describeFacet(facet, filter) ?? 'Any'}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={facet.title}
        multiple
        options={facet.options.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        selectedValues={listSelectedOptions(facet, filter).map(({ id }) => id)}
        emptyMessage="None of your gear has one yet."
        onSelect={id => updateFilter(toggleOption(facet, filter, id))}
        onClear={() => updateFilter({ [facet.field]: [] })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
