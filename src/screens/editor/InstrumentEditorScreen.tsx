import { useState, type ReactNode } from 'react';

import { EditorContent } from '@/components/form/EditorContent';
import { useEditorSource } from '@/hooks/editor/useEditorSource';
import { useInstrumentTypes } from '@/hooks/records/useInstrumentTypes';
import { useToast } from '@/hooks/useToast';
import type { InstrumentDraft } from '@/types/editor';
import type { StackRouteProps } from '@/types/navigation';
import {
  EMPTY_DRAFT,
  resolveGuitarSpecs,
} from '@/utils/editor/instrumentDraft';
import { findType } from '@/utils/editor/typeSearch';
import { formatInstrumentName } from '@/utils/instruments';

import { InstrumentForm, type SavedInstrument } from './InstrumentForm';

const TITLES = {
  create: 'New instrument',
  edit: 'Edit instrument',
  duplicate: 'Duplicate instrument',
  buy: 'Add to collection',
};

/** The form that follows "Save and add another". */
type NextForm = { key: string; draft: InstrumentDraft };

export const InstrumentEditorScreen = ({
  navigation,
  route,
}: StackRouteProps<'InstrumentEditor'>): ReactNode => {
  const { mode } = route.params;
  const showToast = useToast();
  const sourceQuery = useEditorSource(route.params);
  const { data: types = [] } = useInstrumentTypes();
  const [nextForm, setNextForm] = useState<NextForm | null>(null);

  const showAddedToast = ({ brandName, model }: SavedInstrument) =>
    showToast({ message: `${formatInstrumentName(brandName, model)} added` });

  const leaveEditor = (instrument: SavedInstrument) => {
    if (mode === 'edit') {
      showToast({ message: 'Changes saved' });
      navigation.goBack();
    } else {
      showAddedToast(instrument);
      navigation.replace('InstrumentDetail', { instrumentId: instrument.id });
    }
  };

  const startNextForm = (instrument: SavedInstrument) => {
    const { id, typeId, locationName } = instrument;
    const guitarSpecs = resolveGuitarSpecs(findType(types, typeId));
    showAddedToast(instrument);
    setNextForm({
      key: id,
      draft: { ...EMPTY_DRAFT, typeId, locationName, guitarSpecs },
    });
  };

  return (
    <EditorContent
      query={sourceQuery}
      recordName={mode === 'buy' ? 'wishlist item' : 'instrument'}
    >
      {({ target, draft }) => (
        <InstrumentForm
          key={nextForm?.key}
          title={TITLES[mode]}
          source={{ target, draft: nextForm?.draft ?? draft }}
          onSaved={leaveEditor}
          onAddAnother={mode === 'create' ? startNextForm : undefined}
        />
      )}
    </EditorContent>
  );
};
