export const custodyRoutes = <></>;
