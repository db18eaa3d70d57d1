import type { AppServices } from '@/services/appServices';

export const loadSampleShows: (
  services: AppServices,
) => Promise<void> = async () => {};
