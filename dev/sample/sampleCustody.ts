import type { AppServices } from '@/services/appServices';

export const loadSampleCustody: (
  services: AppServices,
) => Promise<void> = async () => {};
