/** An editor creates an entry when the entry's id is omitted. */
export type HistoryParams = {
  StringSetEditor: { instrumentId: string; stringSetId?: string };
  TuningEditor: { tuningId: string };
  PickupEditor: { instrumentId: string; pickupId?: string };
  BatteryEditor: { instrumentId: string; batteryId?: string };
  ModEditor: { instrumentId: string; modId?: string };
  ValuationEditor: { valuationId: string };
};
