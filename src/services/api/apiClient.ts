import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import { type ApiError, toApiError } from './ApiError';
import type { DeviceIdentity } from '../device/deviceIdentity';
import type { DeviceServices } from '../device/DeviceServices';
import { RefreshSessionResponse } from './generated/schemas';
import type { SessionTokens, TokenStore } from './tokenStore';

const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

const SESSION_ENDED: ApiError = { code: 'session_ended', status: 401 };

export interface ApiClient {
  /** Sends a request in the session of `staffId`, or anonymously if it is null. */
  sendRequest(
    config: AxiosRequestConfig,
    staffId: string | null,
  ): Promise<AxiosResponse<unknown>>;
  getAuthHeaders(staffId: string): Promise<Record<string, string>>;
}

export function createApiClient(
  device: DeviceServices,
  identity: DeviceIdentity,
  tokenStore: TokenStore,
): ApiClient {
  const http = axios.create({
    baseURL: device.serverUrl,
    adapter: device.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const pendingRefreshes = new Map<string, Promise<SessionTokens>>();

  /** Android reports the expiry of `timeout` as a network error, so the elapsed time decides. */
  async function sendHttpRequest(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    const deadline = Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
    try {
      return await http.request(config);
    } catch (error) {
      if (
        isAxiosError(error) &&
        error.code === AxiosError.ERR_NETWORK &&
        Date.now() >= deadline
      ) {
        error.code = AxiosError.ETIMEDOUT;
      }
      throw error;
    }
  }

  async function requireTokens(staffId: string): Promise<SessionTokens> {
    const tokens = await tokenStore.getTokens(staffId);
    if (!tokens) {
      throw SESSION_ENDED;
    }
    return tokens;
  }

  function buildAuthHeaders({
    accessToken,
  }: SessionTokens): Record<string, string> {
    return {
      Authorization: `Bearer ${accessToken}`,
      'X-Device-Code': identity.code,
    };
  }

  async function refreshTokens(
    staffId: string,
    rejectedTokens: SessionTokens,
  ): Promise<SessionTokens> {
    const tokens = await requireTokens(staffId);
    if (tokens.accessToken !== rejectedTokens.accessToken) {
      return tokens;
    }
    const response = await sendHttpRequest({
      method: 'POST',
      url: '/auth/refresh',
      data: {
        refresh_token: tokens.refreshToken,
        device_code: identity.code,
        device_secret: identity.secret,
      },
    });
    // A sign-out or a new sign-in during the request takes precedence over its result.
    if ((await requireTokens(staffId)) === tokens) {
      await tokenStore.saveTokens(staffId, {
        ...tokens,
        accessToken: RefreshSessionResponse.parse(response.data).access_token,
      });
    }
    return requireTokens(staffId);
  }

  function shareRefresh(
    staffId: string,
    rejectedTokens: SessionTokens,
  ): Promise<SessionTokens> {
    const refresh =
      pendingRefreshes.get(staffId) ??
      refreshTokens(staffId, rejectedTokens).finally(() =>
        pendingRefreshes.delete(staffId),
      );
    pendingRefreshes.set(staffId, refresh);
    return refresh;
  }

  return {
    async sendRequest(config, staffId) {
      if (staffId === null) {
        return sendHttpRequest(config);
      }
      const sendWithTokens = (tokens: SessionTokens) =>
        sendHttpRequest({
          ...config,
          headers: { ...config.headers, ...buildAuthHeaders(tokens) },
        });
      const tokens = await requireTokens(staffId);
      try {
        return await sendWithTokens(tokens);
      } catch (error) {
        const { code } = toApiError(error);
        if (code === 'invalid_token') {
          return sendWithTokens(await shareRefresh(staffId, tokens));
        }
        // Signing in again ends the previous session, which must not sign out the new one.
        const latestTokens = await tokenStore.getTokens(staffId);
        if (
          code === 'session_ended' &&
          latestTokens &&
          latestTokens.refreshToken !== tokens.refreshToken
        ) {
          return sendWithTokens(latestTokens);
        }
        throw error;
      }
    },
    getAuthHeaders: async staffId =>
      buildAuthHeaders(await requireTokens(staffId)),
  };
}
