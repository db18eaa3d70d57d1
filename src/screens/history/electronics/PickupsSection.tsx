import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { AddRow } from '@/components/layout/AddRow';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { Pickup } from '@/types/history';
import {
  formatPickupName,
  PICKUP_POSITION_LABELS,
} from '@/utils/history/electronics';
import { joinWithDots } from '@/utils/text';

type PickupsSectionProps = { instrumentId: string; pickups: Pickup[] };

export const PickupsSection = ({
  instrumentId,
  pickups,
}: PickupsSectionProps): ReactNode => {
  const navigation = useNavigation();
  const openEditor = (pickupId?: string) =>
    navigation.navigate('PickupEditor', { instrumentId, pickupId });

  return (
    <>
      <SectionHeader title="Pickups" variant="label" />
      <RowGroup>
        {pickups.map(pickup => (
          <ListRow
            key={pickup.id}
            title={formatPickupName(pickup)}
            subtitle={joinWithDots([
              PICKUP_POSITION_LABELS[pickup.position],
              pickup.active ? 'Active' : 'Passive',
            ])}
            onPress={() => openEditor(pickup.id)}
          />
        ))}
        <AddRow
          title="Add pickup"

          onPress={openEditor}
        />
      </RowGroup>
    </>
  );
};
