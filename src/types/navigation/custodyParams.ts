export type CustodyParams = {
  LoanEditor: { instrumentId: string; loanId?: string };
  MissingReportEditor: { instrumentId: string; missingReportId?: string };
};
