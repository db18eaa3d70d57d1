export type InstrumentParams = {
  InstrumentDetail: { instrumentId: string };
  PhotoViewer: { mediaKeys: string[]; initialIndex: number };
  SaleEditor: { instrumentId: string };
  NotesEditor: { instrumentId: string };
};
