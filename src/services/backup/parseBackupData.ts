import { z } from 'zod';

import {
  BackupError,
  type BackupData,
  type BackupErrorCode,
} from '@/types/backup';
import {
  isKnownEnvelope,
  recordEnvelopeSchema,
  type KnownEnvelope,
  type RecordEnvelope,
} from '@/types/records';
import { CURRENCY_RECORD_ID, currencySchema } from '@/types/records/catalog';
import { formatRecordKey } from '@/utils/recordKeys';

import { forEachChunk, type Progress } from '../chunkedWork';

import { SCHEMA_VERSION } from './backupFormat';

const MONTH_ID = /^\d{4}-(0[1-9]|1[0-2])$/;

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const contentSchema = z.object({
  exportedAt: z.iso.datetime(),
  currency: currencySchema.shape.code,
  records: z.array(z.unknown()),
  unknownRecords: z.array(z.unknown()),
});

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('invalid_data');
  }
};

const parseContent = (text: string) => {
  const json = parseJson(text);
  // The version comes first, because a newer format may fail `contentSchema`.
  const version = versionSchema.safeParse(json);
  if (version.success && version.data.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError('newer_schema');
  }
  const content = contentSchema.safeParse(json);
  if (!version.success || !content.success) {
    throw new BackupError('invalid_data');
  }
  return content.data;
};

/** Checks the relations between an envelope and its data, which queries rely on. */
const isConsistent = (envelope: RecordEnvelope): boolean => {
  const { entity, id, deleted, data, mediaKeys } = envelope;
  if (deleted) {
    return Object.keys(data).length === 0 && mediaKeys.length === 0;
  }
  switch (entity) {
    case 'photo':
      return mediaKeys.some(mediaKey => mediaKey === data.mediaKey);
    case 'currency':
      return id === CURRENCY_RECORD_ID;
    case 'value_snapshot':
      return MONTH_ID.test(id);
    default:
      return true;
  }
};

type RecordList<Envelope extends RecordEnvelope> = {
  label: string;
  values: unknown[];
  isValid: (envelope: RecordEnvelope) => envelope is Envelope;
};

const parseRecordList = async <Envelope extends RecordEnvelope>(
  { label, values, isValid }: RecordList<Envelope>,
  progress: Progress,
): Promise<Envelope[]> => {
  const envelopesByKey = new Map<string, Envelope>();
  const createError = (code: BackupErrorCode) =>
    new BackupError(code, `${label} ${envelopesByKey.size + 1}`);

  const addRecord = (value: unknown) => {
    const { data: envelope } = recordEnvelopeSchema.safeParse(value);
    if (envelope === undefined || !isValid(envelope)) {
      throw createError('invalid_record');
    }
    const key = formatRecordKey(envelope);
    if (envelopesByKey.has(key)) {
      throw createError('duplicate_record');
    }
    envelopesByKey.set(key, envelope);
  };

  await forEachChunk(values, chunk => chunk.forEach(addRecord), progress);
  return [...envelopesByKey.values()];
};

/** Rejects with `BackupError` at the first fault in `text`, the content of data.json. */
export const parseBackupData = async (
  text: string,
  progress: Progress,
): Promise<BackupData> => {
  const content = parseContent(text);
  const records = await parseRecordList(
    {
      label: 'Record',
      values: content.records,
      isValid: (envelope): envelope is KnownEnvelope =>
        isKnownEnvelope(envelope) && isConsistent(envelope),
    },
    progress,
  );
  const unknownRecords = await parseRecordList(
    {
      label: 'Unknown record',
      values: content.unknownRecords,
      isValid: (envelope): envelope is RecordEnvelope =>
        !isKnownEnvelope(envelope) || isConsistent(envelope),
    },
    { signal: progress.signal },
  );
  return {
    exportedAt: Date.parse(content.exportedAt),
    currencyCode: content.currency,
    records,
    unknownRecords,
  };
};
