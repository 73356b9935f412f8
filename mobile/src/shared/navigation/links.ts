import { idSchema } from '@dueleaf/domain';

export const ACTIVITY_LINK = 'dueleaf://activity';

const LINK_PATTERN = /^dueleaf:\/{2,3}(?:activity|debts\/([^/?#]+))\/?(?:[?#]|$)/i;

type LinkTarget = { screen: 'Activity' } | { screen: 'DebtDetail'; debtId: string };

/** Returns null for any other URL, such as the redirect of a sign-in provider. */
export function parseLink(url: string): LinkTarget | null {
  const match = LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  if (match[1] === undefined) {
    return { screen: 'Activity' };
  }
  const debtId = idSchema.safeParse(match[1]).data;
  return debtId ? { screen: 'DebtDetail', debtId } : null;
}
