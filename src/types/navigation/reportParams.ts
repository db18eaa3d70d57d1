export type ReportParams = {
  /** `instrumentIds` limits the report to a selection. */
  Report: { instrumentIds: string[] } | undefined;
};
