import type { IconName } from '@/components/base/Icon';
import type { InstrumentFilter, LabelEntity } from '@/types/instruments';

type LabelKind = {
  title: string;
  icon: IconName;
  example: string;
  emptyMessage: string;
  filterField: keyof InstrumentFilter;
};

export const LABEL_KINDS: Record<LabelEntity, LabelKind> = {
  brand: {
    title: 'Brands',
    filterField: 'brandIds',
    icon: 'tag-text-outline',
    example: 'Fender, Roland…',
    emptyMessage: 'The brands you give your gear are listed here.',
  },
  tag: {
    title: 'Tags',
    filterField: 'tagIds',
    icon: 'tag-multiple-outline',
    example: 'Vintage, Touring…',
    emptyMessage: 'Group gear your own way, like Vintage or Touring.',
  },
  location: {
    title: 'Locations',
    filterField: 'locationIds',
    icon: 'map-marker-outline',
    example: 'Home, Rehearsal room…',
    emptyMessage: 'Keep track of what’s at home, in the studio or on the road.',
  },
};
