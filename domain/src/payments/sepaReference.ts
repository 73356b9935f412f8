import slugify from 'slugify';

const MAX_REFERENCE_LENGTH = 140;
const NON_SEPA_CHARACTER_PATTERN = /[^A-Za-z\d/?:().,'+ -]/gu;

function transliterateCharacter(character: string): string {
  return (
    slugify(character, { strict: true }) || slugify(character.normalize('NFKD'), { strict: true })
  );
}

/** Converts `title` to SEPA's basic Latin characters, and drops those without an equivalent. */
export function formatSepaReference(title: string): string {
  return title
    .replace(/&/g, '+')
    .replace(/€/g, ' EUR ')
    .replace(/["\p{Pi}\p{Pf}„]/gu, "'")
    .replace(/[_\p{Pd}]/gu, '-')
    .replace(NON_SEPA_CHARACTER_PATTERN, (character) => transliterateCharacter(character) || ' ')
    .replace(/ +/g, ' ')
    .slice(0, MAX_REFERENCE_LENGTH)
    .trim();
}
