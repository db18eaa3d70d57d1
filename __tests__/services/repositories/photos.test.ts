import { createPhotoDraft, findPhotoFile } from '@/services/files/photoFiles';
import { deleteUnusedPhotoFiles } from '@/services/files/unusedPhotoFiles';
import {
  listPhotosByInstrument,
  savePhotos,
} from '@/services/repositories/photos';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

const createDraft = async (id: string, content = id) => {
  const path = `${services.fileStorage.cacheDirectory}/${id}.heic`;
  await services.fileStorage.appendText(path, content);
  return { ...(await createPhotoDraft(services, path)), id };
};

const saveDrafts = (initialIds: string[], drafts) =>
  services.recordStore.write(transaction =>
    savePhotos(transaction, services.fileStorage, {
      instrumentId: 'guitar',
      customizationId: null,
      initialIds,
      drafts,
    }),
  );

const listPhotoIds = async () => {
  const photos = await listPhotosByInstrument(services.recordStore, ['guitar']);
  return photos.get('guitar').map(photo => photo.id);
};

it('saves a new order', async () => {
  const [front, back] = [await createDraft('front'), await createDraft('back')];
  await saveDrafts([], [back, front]);

  await saveDrafts(['back', 'front'], [front, back]);

  expect(await listPhotoIds()).toEqual(['front', 'back']);
});

it('keeps a photo that arrived while the editor was open', async () => {
  await saveDrafts([], [await createDraft('synced')]);

  await saveDrafts([], [await createDraft('taken')]);

  expect(await listPhotoIds()).toEqual(['taken', 'synced']);
});

it('saves the same drafts again after a failed write', async () => {
  const drafts = [await createDraft('front')];
  services.database.failNextWrite();
  await expect(saveDrafts([], drafts)).rejects.toThrow('disk is full');

  await saveDrafts([], drafts);

  expect(await listPhotoIds()).toEqual(['front']);
});

it('deletes the file of a removed photo at cleanup', async () => {
  const draft = await createDraft('front');
  await saveDrafts([], [draft]);
  await saveDrafts(['front'], []);
  services.clock.advanceBy(120_000);

  await deleteUnusedPhotoFiles(services.recordStore, services.fileStorage);

  expect(await findPhotoFile(services, draft.mediaKey, 'full')).toBeNull();
});

it('keeps a file that another photo lists', async () => {
  const copy = await createDraft('copy', 'same bytes');
  await saveDrafts([], [await createDraft('original', 'same bytes'), copy]);
  await saveDrafts(['original', 'copy'], [copy]);
  services.clock.advanceBy(120_000);

  await deleteUnusedPhotoFiles(services.recordStore, services.fileStorage);

  expect(await findPhotoFile(services, copy.mediaKey, 'full')).toContain(
    copy.mediaKey,
  );
});

it('keeps the file of a photo whose deletion can still be undone', async () => {
  const draft = await createDraft('front');
  await saveDrafts([], [draft]);
  await saveDrafts(['front'], []);
  services.clock.advanceBy(7000);

  await deleteUnusedPhotoFiles(services.recordStore, services.fileStorage);

  expect(await findPhotoFile(services, draft.mediaKey, 'full')).toContain(
    draft.mediaKey,
  );
});
