import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PickedDocument } from './files';
import type { InstrumentFilter, LabelEntity } from './instruments';

export type TabParams = {
  /** `filter` replaces the current filter; omitted conditions take their defaults. */
  Collection: { filter: Partial<InstrumentFilter> } | undefined;
  Value: undefined;
  Wishlist: undefined;
  Shows: undefined;
  Settings: undefined;
};

/** An editor whose record id is optional creates the record when the id is omitted. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;

  InstrumentEditor:
    | { mode: 'create' }
    | { mode: 'edit' | 'duplicate'; instrumentId: string }
    | { mode: 'buy'; wishlistItemId: string };
  InstrumentDetail: { instrumentId: string };
  PhotoViewer: { mediaKeys: string[]; initialIndex: number };
  SaleEditor: { instrumentId: string };
  NotesEditor: { instrumentId: string };

  StringSetEditor: { instrumentId: string; stringSetId?: string };
  TuningEditor: { tuningId: string };
  PickupEditor: { instrumentId: string; pickupId?: string };
  BatteryEditor: { instrumentId: string; batteryId?: string };
  ModEditor: { instrumentId: string; modId?: string };
  ValuationEditor: { valuationId: string };

  Attention: undefined;
  LoanEditor: { instrumentId: string; loanId?: string };
  MissingReportEditor: { instrumentId: string; missingReportId?: string };

  /** Creates an item in `wishlistId` when `wishlistItemId` is omitted. */
  WishlistItemEditor: { wishlistId: string; wishlistItemId?: string };
  FindSimilar: { instrumentId: string } | { wishlistItemId: string };

  ShowDetail: { showId: string };
  ShowEditor:
    { mode: 'create' } | { mode: 'edit' | 'duplicate'; showId: string };
  /** A null `showId` creates the song in the library. The other ids prefill the form. */
  SongEditor:
    | {
        mode: 'create';
        showId: string | null;
        instrumentId?: string;
        tuningId?: string;
      }
    | { mode: 'edit'; presetId: string };
  SongLibrary: undefined;
  CopySongs: { showId: string };
  StageMode: { showId: string };

  Currency: undefined;
  LabelManager: { entity: LabelEntity };
  TypeManager: undefined;
  DeleteData: undefined;
  About: undefined;
  FontLicense: undefined;

  Account: undefined;
  SignInCode: { email: string };
  ReplacedEdits: undefined;

  Import: undefined;
  Export: undefined;
  SpreadsheetImport: { document: PickedDocument };
  /** `instrumentIds` limits the report to a selection. */
  Report: { instrumentIds: string[] } | undefined;
};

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
