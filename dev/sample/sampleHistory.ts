import type { AppServices } from '@/services/appServices';

export const loadSampleHistory: (
  services: AppServices,
) => Promise<void> = async () => {};
