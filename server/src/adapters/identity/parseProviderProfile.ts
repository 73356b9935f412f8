import { emailSchema, profileSchema } from '@dueleaf/domain';

import type { ProviderIdentity } from '../../services';

/** A missing or invalid `fields.name` or `fields.email` is returned as undefined. */
export function parseProviderProfile(
  fields: Record<string, unknown>,
): Pick<ProviderIdentity, 'displayName' | 'email'> {
  return {
    displayName: profileSchema.shape.displayName.safeParse(fields.name).data,
    email: emailSchema.safeParse(fields.email).data,
  };
}
