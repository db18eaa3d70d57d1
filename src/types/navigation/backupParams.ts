export type BackupParams = {
  Import: undefined;
  Export: undefined;
};
