import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useInstrumentTypes } from '@/hooks/records/useInstrumentTypes';
import { useLabels } from '@/hooks/records/useLabels';
import { useFormatters } from '@/hooks/useFormatters';
import type { LabelEntity } from '@/types/instruments';

import { LABEL_KINDS } from './managers/labelKinds';

type LabelManagerRowProps = { entity: LabelEntity };

const LabelManagerRow = ({ entity }: LabelManagerRowProps): ReactNode => {
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { data: labels } = useLabels(entity);
  const { icon, title } = LABEL_KINDS[entity];

  return (
    <ListRow
      icon={icon}
      title={title}
      value={labels && formatNumber(labels.length)}
      onPress={() => navigation.navigate('LabelManager', { entity })}
    />
  );
};

export const CatalogRows = (): ReactNode => {
  const navigation = useNavigation();
  const { currencyCode, formatNumber } = useFormatters();
  const customTypes = useInstrumentTypes().data?.filter(type => type.isCustom);

  return (
    <RowGroup>
      <ListRow
        icon="cash"
        title="Currency"
        value={currencyCode}
        onPress={() => navigation.navigate('Currency')}
      />
      <LabelManagerRow entity="brand" />
      <LabelManagerRow entity="tag" />
      <LabelManagerRow entity="location" />
      <ListRow
        icon="shape-outline"
        title="Custom types"
        value={customTypes && formatNumber(customTypes.length)}
        onPress={() => navigation.navigate('TypeManager')}
      />
    </RowGroup>
  );
};
