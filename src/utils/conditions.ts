import type { Condition } from '@/types/records/catalog';

export const CONDITION_LABELS: Record<Condition, string> = {
  mint: 'Mint',
  excellent: 'Excellent',
  very_good: 'Very good',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  not_working: 'Not working',
};
