import type {
  FacebookVerifier,
  GoogleVerifier,
  ProviderIdentity,
} from '../../../server/src/services';

/** The token `dev:alex.morgan` is the user Alex Morgan. */
function parseDevToken(token: string): ProviderIdentity | null {
  const subject = /^dev:([\w.-]{1,64})$/.exec(token)?.[1]?.toLowerCase();
  if (!subject) {
    return null;
  }
  const displayName = subject
    .replaceAll('.', ' ')
    .replace(/\b\w/g, (initial) => initial.toUpperCase());
  return { subject, displayName, isEmailVerified: false };
}

export const fakeGoogleVerifier: GoogleVerifier = {
  verifyIdentity({ idToken }) {
    const identity = parseDevToken(idToken);
    return Promise.resolve(
      identity && { ...identity, email: `${identity.subject}@example.com`, isEmailVerified: true },
    );
  },
};

/** Returns identities without an `email`. */
export const fakeFacebookVerifier: FacebookVerifier = {
  verifyIdentity(credentials) {
    const token = 'accessToken' in credentials ? credentials.accessToken : credentials.idToken;
    return Promise.resolve(parseDevToken(token));
  },
};
