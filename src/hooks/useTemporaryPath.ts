import { useEffect } from 'react';

import { useServices } from '@/store/ServicesContext';

/** Deletes the file or directory at `path` when `path` changes or the component unmounts. */
export const useTemporaryPath = (path: string | undefined): void => {
  const { fileStorage } = useServices();

  useEffect(() => {
    if (path === undefined) {
      return undefined;
    }
    return () => {
      fileStorage
        .deletePath(path)
        .catch((error: unknown) =>
          console.warn(
            `Deleting path "${path}" failed; the next launch retries it`,
            error,
          ),
        );
    };
  }, [path, fileStorage]);
};
