import { reviewReport } from '@/services/report/insuranceReport';
import '@/services/report/missingFlyer';
import { DEFAULT_FILTER } from '@/utils/instruments';

import { createTestServices } from '../../support/app/createTestServices';
import { insertInstrument } from '../../support/records/instruments';

jest.mock('@cantoo/pdf-lib', () => {
  throw new Error('@cantoo/pdf-lib was evaluated before its use');
});
jest.mock('@cantoo/fontkit', () => {
  throw new Error('@cantoo/fontkit was evaluated before its use');
});

it('reviews a report without evaluating the PDF libraries', async () => {
  const services = await createTestServices();
  await insertInstrument(services);

  const { items } = await reviewReport(
    services.database,
    services.fileStorage,
    { filter: DEFAULT_FILTER, text: '' },
  );

  expect(items).toHaveLength(1);
});
