import { AuthRequest } from 'expo-auth-session';

import type { SsoBrowser } from '@/types/adapters';

export function createSsoBrowser(redirectUri: string): SsoBrowser {
  return {
    async authorize(startUrl) {
      const request = new AuthRequest({ clientId: 'rackwalk', redirectUri });
      const result = await request.promptAsync(
        { authorizationEndpoint: startUrl },
        // On a shared iPad, the next person must not inherit the provider's session.
        { preferEphemeralSession: true },
      );
      if (result.type !== 'success' && result.type !== 'error') return null;

      const { code } = result.params;
      const { codeVerifier } = request;
      if (result.type === 'success' && code && codeVerifier) return { code, codeVerifier };
      return { error: result.error?.code ?? 'sso_failed' };
    },
  };
}
