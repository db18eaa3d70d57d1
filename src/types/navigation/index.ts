import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InstrumentFilter } from '../instruments';

import type { AccountParams } from './accountParams';
import type { BackupParams } from './backupParams';
import type { CustodyParams } from './custodyParams';
import type { EditorParams } from './editorParams';
import type { HistoryParams } from './historyParams';
import type { InstrumentParams } from './instrumentParams';
import type { ReportParams } from './reportParams';
import type { SettingsParams } from './settingsParams';
import type { ShowParams } from './showParams';
import type { SpreadsheetParams } from './spreadsheetParams';
import type { WishlistParams } from './wishlistParams';

export type TabParams = {
  /** `filter` replaces the current filter; omitted conditions take their defaults. */
  Collection: { filter: Partial<InstrumentFilter> } | undefined;
  Value: undefined;
  Wishlist: undefined;
  Shows: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
} & AccountParams &
  BackupParams &
  CustodyParams &
  EditorParams &
  HistoryParams &
  InstrumentParams &
  ReportParams &
  SettingsParams &
  ShowParams &
  SpreadsheetParams &
  WishlistParams;

export type StackRouteProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabRouteProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackRouteProps<'Tabs'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type
   -- React Navigation types `useNavigation` through this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
