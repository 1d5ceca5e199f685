import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';
import type { StringStorage } from '../device/DeviceServices';

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type SessionTokens = z.infer<typeof tokensSchema>;

export interface TokenStore {
  getTokens(staffId: string): Promise<SessionTokens | null>;
  saveTokens(staffId: string, tokens: SessionTokens): Promise<void>;
  deleteTokens(staffId: string): Promise<void>;
}

/** Keeps each staff member's tokens in the keychain, with a copy in memory. */
export function createTokenStore(keychain: StringStorage): TokenStore {
  const tokensByStaffId = new Map<string, SessionTokens | null>();
  const buildKey = (staffId: string) => `tokens.${staffId}`;
  return {
    async getTokens(staffId) {
      if (!tokensByStaffId.has(staffId)) {
        const json = await keychain.getItem(buildKey(staffId));
        // A sign-in or sign-out during the read takes precedence over its result.
        if (!tokensByStaffId.has(staffId)) {
          tokensByStaffId.set(staffId, parseJson(json, tokensSchema));
        }
      }
      return tokensByStaffId.get(staffId) ?? null;
    },
    saveTokens(staffId, tokens) {
      tokensByStaffId.set(staffId, tokens);
      return keychain.setItem(buildKey(staffId), JSON.stringify(tokens));
    },
    deleteTokens(staffId) {
      tokensByStaffId.set(staffId, null);
      return keychain.removeItem(buildKey(staffId));
    },
  };
}
