export const showRoutes = <></>;
