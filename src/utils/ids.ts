import { v7 as createUuid } from 'uuid';

/** Version 7 UUIDs increase with time, so bulk inserts append to the primary key index. */
export const createId = (): string => createUuid();
