import { useState, type ReactNode } from 'react';

import { Keyboard } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { BoundFieldProps } from '@/components/form/fieldTypes';
import { useBoundField } from '@/components/form/useBoundField';
import { getNameKey } from '@/utils/searchText';

import { LabelSheet } from './LabelSheet';

/** Holds tag names, which the form's save resolves to records. */
export const TagsField = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Input, Output, string[]>): ReactNode => {
  const {
    value: tagNames,
    error,
    onChange,
  } = useBoundField<Input, Output, string[]>({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const toggleTag = (tagName: string) => {
    const otherNames = tagNames.filter(
      other => getNameKey(other) !== getNameKey(tagName),
    );
    const wasSelected = otherNames.length < tagNames.length;
    onChange(wasSelected ? otherNames : [...tagNames, tagName]);
  };

  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <FieldFrame label={label} hint={hint} error={error}>
        <ChipRow wrap>
          {tagNames.map(tagName => (
            <Chip
              key={tagName}
              selected
              role="button"
              label={tagName}
              aria-label={`Remove tag ${tagName}`}
              trailingIcon="close"
              onPress={() => toggleTag(tagName)}
            />
          ))}
          <Chip label="Add tag" icon="plus" onPress={openSheet} />
        </ChipRow>
      </FieldFrame>
      <LabelSheet
        multiple
        visible={isOpen}
        title={label}
        entity="tag"
        selectedNames={tagNames}
        onSelect={toggleTag}
        onClear={() => onChange([])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
