import { useMemo, type ReactNode } from 'react';

import type { SheetProps } from '@/components/sheets/BottomSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useLabels } from '@/hooks/records/useLabels';
import type { LabelEntity } from '@/types/instruments';
import { WELL_KNOWN_BRANDS } from '@/utils/editor/wellKnownBrands';
import { shortTextSchema } from '@/utils/fieldSchemas';
import { getNameKey } from '@/utils/searchText';

const EMPTY_MESSAGES: Partial<Record<LabelEntity, string>> = {
  location: 'Type where you keep it, like Home or Rehearsal room.',
  tag: 'Type a tag, like Vintage or Touring.',
};

type LabelSheetProps = SheetProps & {
  entity: LabelEntity;
  selectedNames: string[];
  multiple?: boolean;
  /** Receives a stored name or a new one. The sheet writes nothing. */
  onSelect: (name: string) => void;
  onClear?: () => void;
};

export const LabelSheet = ({
  entity,
  selectedNames,
  ...sheetProps
}: LabelSheetProps): ReactNode => {
  const { data: labels } = useLabels(entity);
  const storedNamesByKey = useMemo(
    () => new Map(labels?.map(({ name }) => [getNameKey(name), name])),
    [labels],
  );
  const newNames = selectedNames.filter(
    name => !storedNamesByKey.has(getNameKey(name)),
  );

  return (
    <OptionSheet
      {...sheetProps}
      options={[...newNames, ...storedNamesByKey.values()].map(name => ({
        value: name,
        label: name,
      }))}
      selectedValues={selectedNames.map(
        name => storedNamesByKey.get(getNameKey(name)) ?? name,
      )}
      suggestions={entity === 'brand' ? WELL_KNOWN_BRANDS : undefined}
      emptyMessage={EMPTY_MESSAGES[entity]}
      maxLength={shortTextSchema.maxLength ?? undefined}
      onAdd={sheetProps.onSelect}
    />
  );
};
