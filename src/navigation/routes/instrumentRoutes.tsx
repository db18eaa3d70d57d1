export const instrumentRoutes = <></>;
