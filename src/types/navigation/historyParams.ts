export type HistoryParams = {
  StringSetEditor: { instrumentId: string; stringSetId?: string };
};
