export type CustodyParams = {
  Attention: undefined;
  LoanEditor: { instrumentId: string; loanId?: string };
  MissingReportEditor: { instrumentId: string; missingReportId?: string };
};
