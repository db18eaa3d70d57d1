export type CollectionParams = {
  Attention: undefined;
};
