import type { InstrumentType } from '@/types/instruments';
import type { TypeCategory } from '@/types/records/catalog';

type CategoryDetails = { label: string; icon: InstrumentType['icon'] };

export const TYPE_CATEGORIES: Record<TypeCategory, CategoryDetails> = {
  guitars: { label: 'Guitars', icon: 'guitar-electric' },
  strings: { label: 'Other strings', icon: 'guitar-pick-outline' },
  keys: { label: 'Keys', icon: 'piano' },
  drums: { label: 'Drums', icon: 'metronome' },
  winds: { label: 'Winds', icon: 'music-clef-treble' },
  amps: { label: 'Amps', icon: 'amplifier' },
  effects: { label: 'Pedals', icon: 'sine-wave' },
  studio: { label: 'Studio', icon: 'tune-vertical' },
  other: { label: 'Other', icon: 'music-note' },
};
