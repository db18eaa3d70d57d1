export const wishlistRoutes = <></>;
