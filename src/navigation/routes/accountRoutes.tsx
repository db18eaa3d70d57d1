export const accountRoutes = <></>;
