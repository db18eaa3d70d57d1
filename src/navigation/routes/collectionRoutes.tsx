export const collectionRoutes = <></>;
