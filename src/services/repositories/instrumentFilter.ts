import type { InstrumentFilter, InstrumentType } from '@/types/instruments';
import type { SqlFragment, SqlReader, SqlValue } from '@/types/sql';
import { OTHER_TYPE } from '@/utils/builtInTypes';
import { removeDuplicates } from '@/utils/collections';
import { normalizeSearchText, splitSearchWords } from '@/utils/searchText';

import { IN_JSON_ARRAY, joinConditions, queryIds } from '../database/sql';

import { listInstrumentTypes } from './instrumentTypes';

/** Bounds the statement's size when a long text is pasted into the search field. */
const MAX_SEARCH_WORD_COUNT = 20;

const createCondition = (
  sql: string,
  ...parameters: SqlValue[]
): SqlFragment => ({
  sql,
  parameters,
});

const matchIds = (column: string, ids: (string | null)[]): SqlFragment =>
  createCondition(`instrument.${column} ${IN_JSON_ARRAY}`, JSON.stringify(ids));

const matchStatus = (status: InstrumentFilter['status']): SqlFragment =>
  status === 'all'
    ? createCondition("instrument.status IN ('owned', 'sold')")
    : createCondition('instrument.status = ?', status);

const matchTags = (tagIds: string[]): SqlFragment => {
  const hasListedTag = createCondition(
    `EXISTS (SELECT 1 FROM json_each(instrument.tag_ids) AS tag_id
             WHERE tag_id.value ${IN_JSON_ARRAY})`,
    JSON.stringify(tagIds),
  );
  if (tagIds.length !== 1) {
    return hasListedTag;
  }
  // A substring test rejects most rows without parsing their JSON.
  const containsId = createCondition(
    'instr(instrument.tag_ids, ?)',
    JSON.stringify(tagIds[0]),
  );
  return joinConditions([containsId, hasListedTag], 'AND');
};

/** A null id matches an empty reference, and one to a deleted label. */
const matchLabels = (
  entity: 'brand' | 'location',
  ids: (string | null)[],
): SqlFragment => {
  const hasListedLabel = matchIds(`${entity}_id`, ids);
  const hasNoLabel = createCondition(
    `coalesce(instrument.${entity}_id, '') NOT IN (SELECT id FROM ${entity} WHERE deleted = 0)`,
  );
  return ids.includes(null)
    ? joinConditions([hasListedLabel, hasNoLabel], 'OR')
    : hasListedLabel;
};

/** A type id that is not in `types` is displayed as `OTHER_TYPE`, so it matches as that type. */
const matchTypes = (
  types: InstrumentType[],
  isMatch: (type: InstrumentType) => boolean,
): SqlFragment => {
  if (!isMatch(OTHER_TYPE)) {
    return matchIds(
      'type_id',
      types.filter(isMatch).map(type => type.id),
    );
  }
  const excludedIds = types.filter(type => !isMatch(type)).map(type => type.id);
  return createCondition(
    `instrument.type_id NOT ${IN_JSON_ARRAY}`,
    JSON.stringify(excludedIds),
  );
};

/** A sold instrument is neither on loan nor missing, even if its entry was never ended. */
const matchCustody = (
  view: 'active_loan' | 'active_missing_report',
): SqlFragment =>
  createCondition(
    `instrument.status <> 'sold' AND instrument.id IN (SELECT instrument_id FROM ${view})`,
  );

const matchSearchWord = async (
  reader: SqlReader,
  types: InstrumentType[],
  word: string,
): Promise<SqlFragment> => {
  // `sort_name` is the brand and the search text. `instr` has no wildcards to escape.
  const alternatives = [
    createCondition('instr(instrument.sort_name, ?)', word),
  ];
  const hasWord = (type: InstrumentType) =>
    normalizeSearchText(type.name).includes(word);
  if (types.some(hasWord)) {
    alternatives.push(matchTypes(types, hasWord));
  }
  for (const entity of ['location', 'tag'] as const) {
    const ids = await queryIds(
      reader,
      `SELECT id FROM ${entity} WHERE instr(search_text, ?)`,
      [word],
    );
    if (ids.length > 0) {
      alternatives.push(
        entity === 'tag' ? matchTags(ids) : matchLabels(entity, ids),
      );
    }
  }
  return joinConditions(alternatives, 'OR');
};

/** Returns the WHERE condition of `filter` over the `instrument` table. */
export const buildFilterCondition = async (
  reader: SqlReader,
  filter: InstrumentFilter,
): Promise<SqlFragment> => {
  const types = await listInstrumentTypes(reader);
  const words = removeDuplicates(splitSearchWords(filter.searchText));
  const wordConditions = await Promise.all(
    words
      .slice(0, MAX_SEARCH_WORD_COUNT)
      .map(word => matchSearchWord(reader, types, word)),
  );

  const conditions = [
    matchStatus(filter.status),
    filter.favoritesOnly && createCondition('instrument.favorite = 1'),
    filter.minimumRating > 0 &&
      createCondition('instrument.rating >= ?', filter.minimumRating),
    filter.category !== null &&
      matchTypes(types, type => type.category === filter.category),
    filter.typeIds.length > 0 &&
      matchTypes(types, type => filter.typeIds.includes(type.id)),
    filter.brandIds.length > 0 && matchLabels('brand', filter.brandIds),
    filter.locationIds.length > 0 &&
      matchLabels('location', filter.locationIds),
    filter.tagIds.length > 0 && matchTags(filter.tagIds),
    filter.onLoanOnly && matchCustody('active_loan'),
    filter.missingOnly && matchCustody('active_missing_report'),
    ...wordConditions,
  ].filter(condition => condition !== false);
  return joinConditions(conditions, 'AND');
};
