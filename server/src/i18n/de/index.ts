import { articles } from './articles';
import { messages } from './messages';
import { page } from './page';

export const de = {
  languageTag: 'de',
  defaultDisplayName: 'Dueleaf-Mitglied',
  ...messages,
  page,
  articles,
};
