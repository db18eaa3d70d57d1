export type AccountParams = {
  Account: undefined;
};
