import type { LabelEntity } from '../instruments';

export type SettingsParams = {
  Currency: undefined;
  LabelManager: { entity: LabelEntity };
  TypeManager: undefined;
  DeleteData: undefined;
  About: undefined;
  FontLicense: undefined;
};
