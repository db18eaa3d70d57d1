/**
 * Resolves the builds of the libraries that Metro bundles.
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import {
  reviewReport,
  shareInsuranceReport,
} from '@/services/report/insuranceReport';
import { DEFAULT_FILTER } from '@/utils/instruments';

import { createTestServices } from '../../support/app/createTestServices';
import { insertInstrument } from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

const MISSING_IN_HERMES: [object, string][] = [
  [globalThis, 'TextDecoder'],
  [globalThis, 'structuredClone'],
  [globalThis, 'WebAssembly'],
  [globalThis, 'Buffer'],
  [Array.prototype, 'toSorted'],
  [Intl, 'Segmenter'],
];

const runWithoutMissingGlobals = async (run: () => Promise<unknown>) => {
  const descriptors = MISSING_IN_HERMES.map(([owner, name]) =>
    Object.getOwnPropertyDescriptor(owner, name),
  );
  MISSING_IN_HERMES.forEach(([owner, name]) =>
    Reflect.deleteProperty(owner, name),
  );
  try {
    await run();
  } finally {
    MISSING_IN_HERMES.forEach(([owner, name], index) =>
      Object.defineProperty(owner, name, descriptors[index]!),
    );
  }
};

it('makes a report without the globals that Hermes lacks', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { id: 'bass', model: 'Höfner Урал' });
  await insertJpegPhoto(services, 'bass');

  await runWithoutMissingGlobals(async () => {
    const review = await reviewReport(services.database, services.fileStorage, {
      filter: DEFAULT_FILTER,
      text: '',
    });
    await shareInsuranceReport(
      services,
      { ...review, includesAmounts: true },
      {},
    );
  });

  // A static import would load pdf-lib while the globals exist.
  const { readSharedPdf } = await import('../../support/features/reports');
  expect((await readSharedPdf(services)).lines).toContain('1. Höfner Урал');
});
