export type ShowParams = {
  ShowDetail: { showId: string };
};
