import { createHash } from 'node:crypto';

import fc from 'fast-check';
import { z } from 'zod';

import { mergeRecords } from '@/services/database/recordMerge';
import { listRecords } from '@/services/database/recordQueries';
import { storeUnknownRecords } from '@/services/database/unknownRecords';
import { getPhotoDirectory, getPhotoPath } from '@/services/files/photoFiles';
import { DATA_SCHEMAS, ENTITIES, type Entity } from '@/types/records';

import { createTestServices } from '../../support/app/createTestServices';
import {
  createDeviceWithPhotos,
  dumpDevice,
  editBackupJson,
  exportZip,
  importZip,
} from '../../support/features/backups';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1 });

const createStringArbitrary = ({ format, pattern }: JsonSchema) => {
  if (format === 'date') {
    return fc.constantFrom('1959-02-03', '2024-02-29', '2027-12-31');
  }
  return pattern ? fc.stringMatching(new RegExp(pattern)) : textArbitrary;
};

/** Derives the values from the record schemas, so a new field or entity is covered too. */
const createValueArbitrary = (schema: JsonSchema): fc.Arbitrary<unknown> => {
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map(createValueArbitrary));
  }
  if (Array.isArray(schema.type)) {
    return fc.oneof(
      ...schema.type.map(type => createValueArbitrary({ ...schema, type })),
    );
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties!).map(([field, fieldSchema]) => [
            field,
            createValueArbitrary(fieldSchema as JsonSchema),
          ]),
        ),
      );
    case 'array':
      return fc.array(createValueArbitrary(schema.items as JsonSchema), {
        minLength: 1,
        maxLength: 3,
      });
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
      return fc.integer({ min: schema.minimum ?? 1, max: schema.maximum });
    case 'number':
      return fc.double({
        min: schema.minimum,
        max: schema.maximum ?? 1e12,
        noNaN: true,
      });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
};

const idArbitrary = fc.stringMatching(/^[!-~]{1,20}$/);
const ID_ARBITRARIES: Record<string, fc.Arbitrary<string>> = {
  currency: fc.constant('currency'),
  value_snapshot: fc.constantFrom('2025-06', '2026-12'),
};

const createEnvelopesArbitrary = <Name extends string>(
  entity: Name,
  dataArbitrary: fc.Arbitrary<unknown>,
) => {
  const envelopeArbitrary = fc
    .record({
      id: ID_ARBITRARIES[entity] ?? idArbitrary,
      updatedAt: fc.integer({ min: 0, max: Date.UTC(2027, 0, 1) }),
      changeId: idArbitrary,
      fields: fc.option(dataArbitrary),
      fieldFromNewerApp: fc.jsonValue({ maxDepth: 2 }),
      bytes: fc.uint8Array({ minLength: 1 }),
    })
    .map(({ fields, fieldFromNewerApp, bytes, ...version }) => {
      const deleted = fields === null;
      const mediaKey = createHash('sha256').update(bytes).digest('hex');
      const hasFile = !deleted && ['photo', 'receipt'].includes(entity);
      const data = deleted
        ? {}
        : { ...fields!, fieldFromNewerApp, ...(hasFile && { mediaKey }) };
      const mediaKeys = hasFile ? [mediaKey] : [];
      return { entity, ...version, deleted, data, mediaKeys, bytes };
    });
  return fc.uniqueArray(envelopeArbitrary, {
    selector: ({ id }) => id,
    minLength: 1,
    maxLength: 4,
  });
};

const createEntityArbitrary = (entity: Entity) =>
  createEnvelopesArbitrary(
    entity,
    createValueArbitrary(z.toJSONSchema(DATA_SCHEMAS[entity])),
  );

it('restores every entity, tombstone, unknown record and photo exactly', async () => {
  const property = fc.asyncProperty(
    fc.tuple(...ENTITIES.map(createEntityArbitrary)).map(lists => lists.flat()),
    createEnvelopesArbitrary('receipt', fc.record({ shop: textArbitrary })),
    async (records, unknownRecords) => {
      const source = await createTestServices();
      const target = await createTestServices();
      await source.recordStore.write(async transaction => {
        await mergeRecords(transaction, records, { enqueue: true });
        await storeUnknownRecords(transaction, unknownRecords);
      });
      const { fileStorage } = source;
      await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
      for (const { mediaKeys, bytes } of [...records, ...unknownRecords]) {
        for (const mediaKey of mediaKeys) {
          await fileStorage.writeBytes(
            getPhotoPath(fileStorage, mediaKey),
            bytes,
          );
        }
      }

      await importZip(target, await exportZip(source));

      expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
      source.database.close();
      target.database.close();
    },
  );

  await fc.assert(property, { seed: 1959, numRuns: 20, endOnFailure: true });
});

it('imports a backup of schemaVersion 1', async () => {
  const zip = await exportZip(await createDeviceWithPhotos());
  const device = await createTestServices();

  await importZip(
    device,
    editBackupJson(zip, json => (json.schemaVersion = 1)),
  );

  expect(await listRecords(device.recordStore, 'instrument')).toMatchObject([
    { model: 'Jaguar' },
    { model: 'Mustang' },
  ]);
});
