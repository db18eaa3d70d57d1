export type RecordKey = { entity: string; id: string };

/** Identifies a record among all entities. */
export const formatRecordKey = ({ entity, id }: RecordKey): string =>
  `${entity} ${id}`;
