import type { User } from '@core/accounts/user';
import { create, type AxiosInstance } from 'axios';

/** A signed-in user of the HTTP API. `http` resolves for every status. */
export interface ApiUser {
  user: User;
  token: string;
  http: AxiosInstance;
}

export function createHttpClient(apiUrl: string, token?: string): AxiosInstance {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return create({ baseURL: apiUrl, headers, proxy: false, validateStatus: null });
}

/** Returns the response's body, or throws when its status is not 2xx. */
export async function requireSuccess<Body>(
  request: Promise<{ status: number; data: Body }>,
): Promise<Body> {
  const { status, data } = await request;
  if (status >= 300)
    throw new Error(`Request failed with status ${status}: ${JSON.stringify(data)}`);
  return data;
}

export async function signInApiUser(
  apiUrl: string,
  email: string,
  getSignInCode: (email: string) => string | Promise<string>,
): Promise<ApiUser> {
  const http = createHttpClient(apiUrl);
  await requireSuccess(http.post('/auth/code', { email }));
  const code = await getSignInCode(email);
  const { token, user } = await requireSuccess<Omit<ApiUser, 'http'>>(
    http.post('/auth/verify', { email, code }),
  );
  return { user, token, http: createHttpClient(apiUrl, token) };
}

/** Returns the same user and token, with a client of another server instance. */
export function switchInstance(apiUser: ApiUser, instance: { url: string }): ApiUser {
  return { ...apiUser, http: createHttpClient(instance.url, apiUser.token) };
}
