export type EditorParams = {
  InstrumentEditor:
    | { mode: 'create' }
    | { mode: 'edit' | 'duplicate'; instrumentId: string }
    | { mode: 'buy'; wishlistItemId: string };
};
