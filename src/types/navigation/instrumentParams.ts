export type InstrumentParams = {
  InstrumentDetail: { instrumentId: string };
};
