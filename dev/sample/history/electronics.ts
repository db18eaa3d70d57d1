import type { Pickup } from '@/types/history';

type SamplePickup = [
  instrumentId: string,
  position: Pickup['position'],
  make: string,
  model: string,
  active?: boolean,
];

export const SAMPLE_PICKUPS: SamplePickup[] = [
  ['stratocaster', 'neck', 'Fender', '1964 gray bottom'],
  ['stratocaster', 'middle', 'Fender', '1964 gray bottom'],
  ['stratocaster', 'bridge', 'Fralin', 'Vintage Hot'],
  ['les-paul', 'neck', 'Gibson', 'Burstbucker Pro'],
  ['les-paul', 'bridge', 'Seymour Duncan', 'JB'],
  ['telecaster', 'neck', 'Fender', 'V-Mod II'],
  ['telecaster', 'bridge', 'Lollar', 'Special T'],
  ['casino', 'neck', 'Epiphone', 'P-90R'],
  ['casino', 'bridge', 'Epiphone', 'P-90T'],
  ['precision-bass', 'middle', 'Fender', 'Split coil'],
  ['d-28', 'other', 'LR Baggs', 'Anthem', true],
  ['gs-mini', 'bridge', 'Taylor', 'ES-B', true],
];

export const SAMPLE_BATTERIES = [
  { instrumentId: 'd-28', type: '9V', daysAgo: 233 },
  { instrumentId: 'gs-mini', type: '2 × CR2032', daysAgo: 102 },
  { instrumentId: 'ts9', type: '9V', daysAgo: 41 },
];
