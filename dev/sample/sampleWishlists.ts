import type { AppServices } from '@/services/appServices';

export const loadSampleWishlists: (
  services: AppServices,
) => Promise<void> = async () => {};
