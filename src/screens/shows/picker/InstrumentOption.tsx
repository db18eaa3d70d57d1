import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Badge } from '@/components/display/Badge';
import { ListRow } from '@/components/layout/ListRow';
import { listInstrumentBadges } from '@/components/records/InstrumentBadges';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useToday } from '@/hooks/useToday';
import type { InstrumentSummary } from '@/types/instruments';
import { joinWithDots } from '@/utils/text';

type InstrumentOptionProps = {
  instrument: InstrumentSummary;
  selected: boolean;
  onPress: () => void;
};

export const InstrumentOption = ({
  instrument,
  selected,
  onPress,
}: InstrumentOptionProps): ReactNode => {
  const { name, type, year, color } = instrument;
  const [badge] = listInstrumentBadges(instrument, useToday());

  return (
    <ListRow
      role="radio"
      checked={selected}
      title={name}
      subtitle={joinWithDots([type.name, year, color])}
      leading={<InstrumentThumbnail instrument={instrument} width={40} />}
      trailing={
        <>
          {badge && <Badge {...badge} style={styles.badge} />}
          {selected && <Icon name="check" color="accent" />}
        </>
      }
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
