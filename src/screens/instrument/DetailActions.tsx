import { useState, type ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/base/IconButton';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useToggleFavorite } from '@/hooks/collection/useToggleFavorite';
import { useSaveSale } from '@/hooks/instrument/useSaveSale';
import { useDeleteInstruments } from '@/hooks/records/useDeleteInstruments';
import { useRunAction } from '@/hooks/useRunAction';
import { useCustodyActions } from '@/screens/custody/useCustodyActions';
import type { InstrumentSummary } from '@/types/instruments';
import { UNSOLD_FIELDS } from '@/utils/instrument/sale';

type DetailActionsProps = {
  instrument: InstrumentSummary;
  onUpdateValue: () => void;
};

/** The header's favorite button and menu. */
export const DetailActions = ({
  instrument,
  onUpdateValue,
}: DetailActionsProps): ReactNode => {
  const { id: instrumentId, favorite } = instrument;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const saveSale = useSaveSale(instrumentId);
  const toggleFavorite = useToggleFavorite();
  const deleteInstruments = useDeleteInstruments();
  const custodyActions = useCustodyActions(instrument);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openSaleEditor = () =>
    navigation.navigate('SaleEditor', { instrumentId });

  const undoSale = () => saveSale(UNSOLD_FIELDS, 'Back in your collection');

  const deleteInstrument = () =>
    deleteInstruments({
      ids: [instrumentId],
      name: instrument.name,
      // Leaving before the write keeps the "no longer exists" state from rendering.
      onConfirmed: () => navigation.goBack(),
    });

  const ownedActions: SheetAction[] = [
    { label: 'Update value', icon: 'chart-line', onPress: onUpdateValue },
    { label: 'Mark sold', icon: 'tag-check-outline', onPress: openSaleEditor },
    ...custodyActions,
  ];
  const soldActions: SheetAction[] = [
    { label: 'Edit sale', icon: 'tag-edit-outline', onPress: openSaleEditor },
    { label: 'Undo sale', icon: 'undo', onPress: () => runAction(undoSale) },
  ];
  const menuActions: SheetAction[] = [
    ...(instrument.status === 'sold' ? soldActions : ownedActions),
    {
      label: 'Duplicate',
      icon: 'content-duplicate',
      onPress: () =>
        navigation.navigate('InstrumentEditor', {
          mode: 'duplicate',
          instrumentId,
        }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => runAction(deleteInstrument, 'Couldn’t delete. Try again.'),
    },
  ];

  return (
    <>
      <IconButton
        icon={favorite ? 'heart' : 'heart-outline'}
        label={favorite ? 'Remove from favorites' : 'Add to favorites'}
        color={favorite ? 'accent' : 'text'}
        onPress={() => toggleFavorite(instrument)}
      />
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={instrument.name}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};
