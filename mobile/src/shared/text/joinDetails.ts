import { isolateText } from '@dueleaf/domain';

/** Joins the parts of a subtitle with middle dots, skipping absent ones. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}
