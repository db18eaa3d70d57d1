export type SettingsParams = {
  About: undefined;
};
