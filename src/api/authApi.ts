import type { AxiosInstance } from 'axios';

import type { AuthApi } from '@/types/backend';

import { buildAuthHeaders, type Schemas } from './httpClient';

type TokenResponse = Schemas['TokenResponse'];

export const createAuthApi = (client: AxiosInstance): AuthApi => ({
  requestCode: async email => {
    const body: Schemas['CodeRequest'] = { email };
    await client.post('/auth/request-code', body);
  },
  verifyCode: async (email, code) => {
    const body: Schemas['VerifyRequest'] = { email, code };
    return (await client.post<TokenResponse>('/auth/verify', body)).data;
  },
  refreshTokens: async refreshToken => {
    const body: Schemas['RefreshTokenRequest'] = { refreshToken };
    return (await client.post<TokenResponse>('/auth/refresh', body)).data;
  },
  signOut: async refreshToken => {
    const body: Schemas['RefreshTokenRequest'] = { refreshToken };
    await client.post('/auth/sign-out', body);
  },
  deleteAccount: async accessToken => {
    await client.delete('/account', { headers: buildAuthHeaders(accessToken) });
  },
});
