import type { EditorSource } from '@/types/editor';
import type { StackParams } from '@/types/navigation';
import type { SqlReader } from '@/types/sql';
import {
  EMPTY_DRAFT,
  resolveGuitarSpecs,
  toInstrumentDraft,
} from '@/utils/editor/instrumentDraft';
import { toPhotoDraft } from '@/utils/editor/photoDrafts';
import { findType } from '@/utils/editor/typeSearch';

import { getRecord } from '../database/recordQueries';

import { getInstrumentSummary } from './instrumentSummaries';
import { listInstrumentTypes } from './instrumentTypes';
import { listPhotosByInstrument } from './photos';

const NEW_TARGET = { kind: 'new', wishlistItemId: null } as const;

const getEditSource = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<EditorSource | null> => {
  const [instrument, summary, photosByInstrument] = await Promise.all([
    getRecord(reader, 'instrument', instrumentId),
    getInstrumentSummary(reader, instrumentId),
    listPhotosByInstrument(reader, [instrumentId]),
  ]);
  if (instrument === null || summary === null) {
    return null;
  }
  const photos = photosByInstrument.get(instrumentId)?.map(toPhotoDraft) ?? [];
  return {
    target: { kind: 'existing', instrument },
    draft: { ...toInstrumentDraft(summary), photos },
  };
};

const getDuplicateSource = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<EditorSource | null> => {
  const summary = await getInstrumentSummary(reader, instrumentId);
  return (
    summary && {
      target: NEW_TARGET,
      draft: { ...toInstrumentDraft(summary), serial: null },
    }
  );
};

const getPurchaseSource = async (
  reader: SqlReader,
  wishlistItemId: string,
  today: string,
): Promise<EditorSource | null> => {
  const item = await getRecord(reader, 'wishlist_item', wishlistItemId);
  if (item === null) {
    return null;
  }
  const type = findType(await listInstrumentTypes(reader), item.typeId);
  const brand =
    item.brandId === null
      ? null
      : await getRecord(reader, 'brand', item.brandId);
  return {
    target: { kind: 'new', wishlistItemId },
    draft: {
      ...EMPTY_DRAFT,
      typeId: item.typeId,
      brandName: brand?.name ?? null,
      model: item.model,
      purchasePriceCents: item.targetPriceCents,
      purchaseDate: today,
      guitarSpecs: resolveGuitarSpecs(type),
      notes: item.notes,
    },
  };
};

/** Returns null when the record that `params` names no longer exists. */
export const getEditorSource = async (
  reader: SqlReader,
  params: StackParams['InstrumentEditor'],
  today: string,
): Promise<EditorSource | null> => {
  switch (params.mode) {
    case 'create':
      return { target: NEW_TARGET, draft: EMPTY_DRAFT };
    case 'edit':
      return getEditSource(reader, params.instrumentId);
    case 'duplicate':
      return getDuplicateSource(reader, params.instrumentId);
    case 'buy':
      return getPurchaseSource(reader, params.wishlistItemId, today);
  }
};
