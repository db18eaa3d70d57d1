import { act, screen } from '@testing-library/react-native';

import * as collectionOverview from '@/services/repositories/collectionOverview';
import { updateInstrument } from '@/services/repositories/instruments';

import type { TestServices } from '../support/app/createTestServices';
import { writeConcurrently } from '../support/app/renderApp';
import { renderCollection } from '../support/flows/collection';
import { selectTab } from '../support/flows/userActions';

const renderGuitar = () =>
  renderCollection([{ id: 'guitar', estimatedValueCents: 10_000 }]);

const saveValue = (services: TestServices, estimatedValueCents: number) =>
  writeConcurrently(services, transaction =>
    updateInstrument(transaction, 'guitar', { estimatedValueCents }),
  );

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const getTotal = () =>
  screen.getByLabelText(/^Total value/, { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

it('refreshes the focused screen without a delay', async () => {
  const services = await renderGuitar();

  await saveValue(services, 20_000);

  expect(getTotal()).toHaveTextContent(/\$200/);
});

it('refreshes an unfocused screen after a delay', async () => {
  const services = await renderGuitar();
  await selectTab('Shows');

  await saveValue(services, 20_000);
  await advanceTime(1000);

  expect(getTotal()).toHaveTextContent(/\$200/);
});

it('refreshes a screen that regains focus before the delay ends', async () => {
  const services = await renderGuitar();
  await selectTab('Shows');
  await saveValue(services, 20_000);

  await selectTab('Collection');

  expect(getTotal()).toHaveTextContent(/\$200/);
});

it('reads an unfocused screen’s data once for consecutive commits', async () => {
  const services = await renderGuitar();
  await selectTab('Shows');
  const readSpy = jest.spyOn(collectionOverview, 'calculateMatchTotals');

  await saveValue(services, 20_000);
  await saveValue(services, 30_000);
  await advanceTime(1000);

  expect(readSpy).toHaveBeenCalledTimes(1);
});
