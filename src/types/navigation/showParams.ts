export type ShowParams = {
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
};
