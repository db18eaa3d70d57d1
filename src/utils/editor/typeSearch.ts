import type { InstrumentType } from '@/types/instruments';
import type { TypeCategory } from '@/types/records/catalog';
import { OTHER_TYPE } from '@/utils/builtInTypes';
import { matchesSearchText } from '@/utils/searchText';
import { TYPE_CATEGORIES } from '@/utils/typeCategories';

/** A null `category` matches all. `searchText` matches a type's name and its category's label. */
export const filterTypes = (
  types: InstrumentType[],
  category: TypeCategory | null,
  searchText: string,
): InstrumentType[] =>
  types.filter(
    type =>
      (category === null || type.category === category) &&
      matchesSearchText(
        `${type.name} ${TYPE_CATEGORIES[type.category].label}`,
        searchText,
      ),
  );

/** Returns null only for a null `typeId`. An unknown id resolves to `OTHER_TYPE`. */
export const findType = (
  types: InstrumentType[],
  typeId: string | null,
): InstrumentType | null =>
  typeId === null
    ? null
    : (types.find(({ id }) => id === typeId) ?? OTHER_TYPE);
