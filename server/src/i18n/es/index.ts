import { articles } from './articles';
import { messages } from './messages';
import { page } from './page';

export const es = {
  languageTag: 'es',
  defaultDisplayName: 'Usuario de Dueleaf',
  ...messages,
  page,
  articles,
};
