/** react-native-dotenv inlines these from the environment and the .env files. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const MARKETPLACE_URL: string | undefined;
}
