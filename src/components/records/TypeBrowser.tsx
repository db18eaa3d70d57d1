import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { SearchField } from '@/components/controls/SearchField';
import { Divider } from '@/components/layout/Divider';
import { screenStyles } from '@/components/screen/screenStyles';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useInstrumentTypes } from '@/hooks/records/useInstrumentTypes';
import { spacing } from '@/theme/theme';
import type { InstrumentType } from '@/types/instruments';
import { typeCategorySchema, type TypeCategory } from '@/types/records/catalog';
import { filterTypes } from '@/utils/editor/typeSearch';
import { TYPE_CATEGORIES } from '@/utils/typeCategories';

import { CustomTypeSheet } from './CustomTypeSheet';
import { TypeGrid } from './TypeGrid';

type TypeBrowserProps = {
  selectedTypeId: string | null;
  onSelect: (type: InstrumentType) => void;
};

/** The body of the Type Picker. */
export const TypeBrowser = ({
  selectedTypeId,
  onSelect,
}: TypeBrowserProps): ReactNode => {
  const typesQuery = useInstrumentTypes();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<TypeCategory | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const [createdType, setCreatedType] = useState<InstrumentType | null>(null);

  const searchAllCategories = (text: string) => {
    setSearchText(text);
    setCategory(null);
  };

  // iOS dismisses one modal at a time, so the picker closes after the sheet has.
  const selectCreatedType = () => {
    if (createdType) {
      onSelect(createdType);
    }
  };

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          value={searchText}
          onChangeText={searchAllCategories}
          placeholder="Search types"
        />
        <View role="radiogroup" aria-label="Categories">
          <ChipRow>
            {[null, ...typeCategorySchema.options].map(option => (
              <Chip
                key={option ?? 'all'}
                role="radio"
                label={option ? TYPE_CATEGORIES[option].label : 'All'}
                aria-label={
                  option
                    ? `${TYPE_CATEGORIES[option].label} category`
                    : 'All categories'
                }
                selected={option === category}
                onPress={() => setCategory(option)}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <View style={screenStyles.fill}>
        <QueryContent query={typesQuery}>
          {types => (
            <TypeGrid
              key={category}
              types={filterTypes(types, category, searchText)}
              selectedTypeId={selectedTypeId}
              onSelect={onSelect}
              emptyState={
                <EmptyState
                  icon="magnify"
                  title="No matching types"
                  message="Try another word, or create it as a custom type."
                  secondaryAction={{
                    label: 'Show all types',
                    onPress: () => searchAllCategories(''),
                  }}
                />
              }
            />
          )}
        </QueryContent>
      </View>
      <Divider />
      <View style={[screenStyles.capped, styles.footer]}>
        <Button
          label="Create custom type"
          icon="plus"
          variant="secondary"
          onPress={() => setIsCreating(true)}
        />
      </View>
      <CustomTypeSheet
        visible={isCreating}
        initialName={searchText.trim()}
        initialCategory={category ?? undefined}
        onSaved={setCreatedType}
        onClose={() => setIsCreating(false)}
        onClosed={selectCreatedType}
      />
    </>
  );
};

const styles = StyleSheet.create({
  filters: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
