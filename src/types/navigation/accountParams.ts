export type AccountParams = {
  Account: undefined;
  SignInCode: { email: string };
  ReplacedEdits: undefined;
};
