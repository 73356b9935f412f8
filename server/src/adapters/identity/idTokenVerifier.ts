import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';

interface IdTokenOptions {
  jwksUrl: string;
  issuer: string[];
  /** Required here, because jose accepts any audience when it is undefined. */
  audience: string[];
}

/** Every other error means that the provider's keys could not be loaded. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** The returned function resolves with the claims of a valid OpenID Connect token, or null. */
export function createIdTokenVerifier({
  jwksUrl,
  issuer,
  audience,
}: IdTokenOptions): (idToken: string) => Promise<JWTPayload | null> {
  const keySet = createRemoteJWKSet(new URL(jwksUrl));
  const options = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };

  return async (idToken) => {
    try {
      return (await jwtVerify(idToken, keySet, options)).payload;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
        return null;
      }
      throw error;
    }
  };
}
