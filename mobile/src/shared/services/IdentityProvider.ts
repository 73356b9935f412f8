export type ProviderName = 'google' | 'facebook';

export type ProviderCredential = { idToken: string; nonce?: string } | { accessToken: string };

export interface IdentityProvider {
  /** Shows the provider's sign-in. Resolves with null if the user cancels it. */
  requestCredential(): Promise<ProviderCredential | null>;
}

/** Holds only the providers that this build is configured for. */
export type IdentityProviders = Partial<Record<ProviderName, IdentityProvider>>;
