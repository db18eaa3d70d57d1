import type { ReactNode } from 'react';

import { useQuery } from '@tanstack/react-query';

import { ErrorState } from '@/components/states/ErrorState';
import { createAppServices } from '@/services/appServices';
import { ServicesProvider } from '@/store/ServicesProvider';
import type { PlatformServices } from '@/types/platform';

import { AppBackdrop } from './AppBackdrop';

type ServicesLoaderProps = {
  platformServices: PlatformServices;
  children: ReactNode;
};

/** Renders `children` once the database is migrated. */
export const ServicesLoader = ({
  platformServices,
  children,
}: ServicesLoaderProps): ReactNode => {
  const {
    data: services,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['appServices'],
    queryFn: () => createAppServices(platformServices),
    structuralSharing: false,
    gcTime: Infinity,
  });

  if (services) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }
  return (
    <AppBackdrop>
      {isError && (
        <ErrorState
          title="Couldn’t open your collection"
          message="Check that this device has free storage and that Tonecase is up to date."
          onRetry={() => refetch()}
        />
      )}
    </AppBackdrop>
  );
};
