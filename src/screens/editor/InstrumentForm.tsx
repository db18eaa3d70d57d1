import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { Deferred } from '@/components/layout/Deferred';
import { PhotosField } from '@/components/records/PhotosField';
import { useInstrumentForm } from '@/hooks/editor/useInstrumentForm';
import { useSaveEditorFields } from '@/hooks/editor/useSaveEditorFields';
import type { EditorFields, EditorSource } from '@/types/editor';
import { MAX_PHOTO_COUNT } from '@/utils/editor/instrumentForm';

import { DeletionNotice } from './DeletionNotice';
import { DetailsSection } from './DetailsSection';
import { GuitarSpecsSection } from './GuitarSpecsSection';
import { IdentitySection } from './IdentitySection';
import { MoneySection } from './MoneySection';

export type SavedInstrument = EditorFields & { id: string };

type InstrumentFormProps = {
  title: string;
  source: EditorSource;
  onSaved: (instrument: SavedInstrument) => void;
  onAddAnother?: (instrument: SavedInstrument) => void;
};

export const InstrumentForm = ({
  title,
  source,
  onSaved,
  onAddAnother,
}: InstrumentFormProps): ReactNode => {
  const form = useInstrumentForm(source);
  const saveFields = useSaveEditorFields(source);

  const saveInstrument = async (fields: EditorFields) => ({
    ...fields,
    id: await saveFields(fields),
  });

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveInstrument}
      onSaved={onSaved}
      secondaryAction={
        onAddAnother && { label: 'Save and add another', onSaved: onAddAnother }
      }
    >
      {source.target.kind === 'existing' && (
        <DeletionNotice instrumentId={source.target.instrument.id} />
      )}
      <PhotosField
        control={form.control}
        name="photos"
        limit={MAX_PHOTO_COUNT}
      />
      <IdentitySection form={form} />
      <MoneySection form={form} />
      <Deferred>
        <GuitarSpecsSection form={form} />
        <DetailsSection form={form} />
      </Deferred>
    </FormScreen>
  );
};
