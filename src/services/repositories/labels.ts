import { DuplicateNameError } from '@/types/errors';
import type { Label, LabelEntity } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import { groupByKey } from '@/utils/collections';
import { createId } from '@/utils/ids';
import { getNameKey } from '@/utils/searchText';

import { listRecords } from '../database/recordQueries';
import { saveRecords } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

/** Returns one label per name, in the order of `records`. */
export const mergeEqualNames = (
  records: Pick<Label, 'id' | 'name'>[],
): Label[] =>
  [...groupByKey(records, record => getNameKey(record.name)).values()].map(
    group => ({
      id: group[0].id,
      ids: group.map(record => record.id),
      name: group[0].name,
    }),
  );

/** Returns one label per name, in alphabetical order. */
export const listLabels = async (
  reader: SqlReader,
  entity: LabelEntity,
): Promise<Label[]> =>
  mergeEqualNames(
    await listRecords(reader, entity, { orderBy: 'search_text, id' }),
  );

/**
 * Creates, renames or undeletes every record in `ids`.
 * Throws `DuplicateNameError` when another label has `name`.
 */
export const saveLabel = async (
  transaction: Transaction,
  entity: LabelEntity,
  { ids, name }: Pick<Label, 'ids' | 'name'>,
): Promise<void> => {
  const labels = await listLabels(transaction, entity);
  const nameKey = getNameKey(name);
  const existingLabel = labels.find(
    label => getNameKey(label.name) === nameKey,
  );
  if (existingLabel && !existingLabel.ids.some(id => ids.includes(id))) {
    throw new DuplicateNameError(entity, name);
  }
  await saveRecords(
    transaction,
    entity,
    ids.map(id => ({ id, name })),
  );
};

/** Creates the labels in `names` that do not exist, and returns a lookup from name to id. */
export const ensureLabels = async (
  transaction: Transaction,
  entity: LabelEntity,
  names: string[],
): Promise<(name: string) => string> => {
  const labels = names.length > 0 ? await listLabels(transaction, entity) : [];
  const idsByKey = new Map(
    labels.map(({ id, name }) => [getNameKey(name), id]),
  );

  const newRecords = [];
  for (const [key, [name]] of groupByKey(names, getNameKey)) {
    if (!idsByKey.has(key)) {
      const id = createId();
      idsByKey.set(key, id);
      newRecords.push({ id, name: name.trim() });
    }
  }
  await saveRecords(transaction, entity, newRecords);

  return name => {
    const id = idsByKey.get(getNameKey(name));
    if (id === undefined) {
      throw new Error(
        `${entity} name "${name}" was not passed to ensureLabels`,
      );
    }
    return id;
  };
};

/** Returns the id of the label with `name`, creating it when needed. Null stays null. */
export const ensureLabel = async (
  transaction: Transaction,
  entity: LabelEntity,
  name: string | null,
): Promise<string | null> => {
  if (name === null) {
    return null;
  }
  const getLabelId = await ensureLabels(transaction, entity, [name]);
  return getLabelId(name);
};
