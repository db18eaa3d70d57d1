import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/states/EmptyState';
import type { Instrument } from '@/types/instruments';

type NotesTabProps = { instrument: Instrument };

export const NotesTab = ({ instrument }: NotesTabProps): ReactNode => {
  const navigation = useNavigation();
  const openEditor = () =>
    navigation.navigate('NotesEditor', { instrumentId: instrument.id });

  if (instrument.notes === '') {
    return (
      <EmptyState
        icon="note-text-outline"
        title="No notes yet"
        message="Keep its story, setup and quirks here."
        action={{ label: 'Add notes', icon: 'plus', onPress: openEditor }}
      />
    );
  }
  return (
    <>
      <Card>
        <Typography selectable>{instrument.notes}</Typography>
      </Card>
      <Button label="Edit notes" variant="text" onPress={openEditor} />
    </>
  );
};
