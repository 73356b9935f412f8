import { emailSchema, profileSchema } from '@dueleaf/domain';

import type { ProviderIdentity } from '../../services';

/** A name or email that is missing, or that we could not store, does not prevent the sign-in. */
export function parseProviderProfile(
  fields: Record<string, unknown>,
): Pick<ProviderIdentity, 'displayName' | 'email'> {
  return {
    displayName: profileSchema.shape.displayName.safeParse(fields.name).data,
    email: emailSchema.safeParse(fields.email).data,
  };
}
