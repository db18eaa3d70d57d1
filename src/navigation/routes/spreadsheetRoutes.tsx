export const spreadsheetRoutes = <></>;
