import type { PlatformServices } from '@/types/platform';

/** Reads the address on every call, so `history.replaceState` starts or ends a fault. */
const injectFault = async (operation: string) => {
  const parameters = new URLSearchParams(location.search);
  const hasFault = (name: string) =>
    parameters.getAll(name).some(text => operation.includes(text));

  if (hasFault('fail')) {
    throw new Error(`Injected failure of operation "${operation}"`);
  }
  if (hasFault('stall')) {
    await new Promise(() => {});
  }
};

const wrapOperation =
  <Arguments extends unknown[], Result>(
    name: string,
    runOperation: (...values: Arguments) => Promise<Result>,
  ) =>
  async (...values: Arguments) => {
    await injectFault(name);
    return runOperation(...values);
  };

/**
 * `?fail=TEXT` rejects, and `?stall=TEXT` never settles, each query whose SQL contains
 * TEXT and each operation below whose name does.
 */
export const addFaultInjection = (
  services: PlatformServices,
): PlatformServices => {
  const { database, fileStorage, marketplaceApi } = services;

  return {
    ...services,
    database: {
      ...database,
      query: async (sql, parameters) => {
        await injectFault(sql);
        return database.query(sql, parameters);
      },
      transaction: wrapOperation('transaction', database.transaction),
    },
    fileStorage: {
      ...fileStorage,
      writeBytes: wrapOperation('writeBytes', fileStorage.writeBytes),
    },
    marketplaceApi: {
      search: wrapOperation('marketplace', marketplaceApi.search),
    },
  };
};
