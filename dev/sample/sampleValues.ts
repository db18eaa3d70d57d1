import type { AppServices } from '@/services/appServices';

export const loadSampleValues: (
  services: AppServices,
) => Promise<void> = async () => {};
