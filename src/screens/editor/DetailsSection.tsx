import type { ReactNode } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { PickerField } from '@/components/form/PickerField';
import { RatingField } from '@/components/form/RatingField';
import { SuggestionField } from '@/components/form/SuggestionField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { LabelField } from '@/components/records/LabelField';
import { TagsField } from '@/components/records/TagsField';
import type { EditorSectionProps } from '@/hooks/editor/useInstrumentForm';
import { conditionSchema } from '@/types/records/catalog';
import { CONDITION_LABELS } from '@/utils/conditions';

const CONDITION_OPTIONS = [
  { value: null, label: 'Not set' },
  ...conditionSchema.options.map(value => ({
    value,
    label: CONDITION_LABELS[value],
  })),
];

const COMMON_FINISHES = [
  'Black',
  'Sunburst',
  'Natural',
  'White',
  'Cherry',
  'Butterscotch Blonde',
  'Goldtop',
  'Candy Apple Red',
  'Lake Placid Blue',
  'Surf Green',
  'Silver',
  'Tweed',
  'Cherry Sunburst',
  'Tobacco Sunburst',
  'Olympic White',
  'Fiesta Red',
  'Wine Red',
  'Sonic Blue',
  'Pelham Blue',
  'Sherwood Green',
  'Shell Pink',
  'Walnut',
  'Gold Lacquer',
];

export const DetailsSection = ({
  form: { control },
}: EditorSectionProps): ReactNode => (
  <>
    <SectionHeader title="Details" />
    <SuggestionField
      control={control}
      name="color"
      label="Color"
      placeholder="Optional"
      autoCapitalize="words"
      suggestions={COMMON_FINISHES}
    />
    <FieldRow>
      <PickerField
        control={control}
        name="condition"
        label="Condition"
        options={CONDITION_OPTIONS}
      />
      <LabelField
        control={control}
        name="locationName"
        label="Location"
        entity="location"
      />
    </FieldRow>
    <TagsField control={control} name="tagNames" label="Tags" />
    <RatingField control={control} name="rating" label="Rating" />
    <SwitchField control={control} name="favorite" label="Favorite" />
    <TextField
      multiline
      control={control}
      name="notes"
      label="Notes"
      placeholder="Its story, its quirks, what came in the case…"
    />
  </>
);
