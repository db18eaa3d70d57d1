import { useLabels } from '@/hooks/records/useLabels';
import type {
  CollectionOverview,
  Facet,
  FacetOption,
} from '@/types/collection';
import { indexById } from '@/utils/collections';

const appendNullOption = (options: FacetOption[], name: string) =>
  options.length === 0 ? [] : [...options, { id: 'none', ids: [null], name }];

export const useFacets = (overview: CollectionOverview): Facet[] => {
  const { data: brands = [] } = useLabels('brand');
  const { data: tags = [] } = useLabels('tag');
  const { data: locations = [] } = useLabels('location');
  // A wishlist item can have a brand that no instrument has.
  const usedBrandIds = new Set(overview.usedBrandIds);
  const usedBrands = brands.filter(({ ids }) =>
    ids.some(id => usedBrandIds.has(id)),
  );
  const typesById = indexById(overview.usedTypes.map(({ type }) => type));
  const types = [...typesById.values()].map(({ id, name }) => ({
    id,
    ids: [id],
    name,
  }));

  return [
    { field: 'typeIds', title: 'Type', icon: 'shape-outline', options: types },
    {
      field: 'brandIds',
      title: 'Brand',
      icon: 'tag-text-outline',
      options: appendNullOption(usedBrands, 'No brand'),
    },
    {
      field: 'tagIds',
      title: 'Tags',
      icon: 'tag-multiple-outline',
      options: tags,
    },
    {
      field: 'locationIds',
      title: 'Location',
      icon: 'map-marker-outline',
      options: appendNullOption(locations, 'No location'),
    },
  ];
};
