import { articles } from './articles';
import { messages } from './messages';
import { page } from './page';

export const en = {
  languageTag: 'en',
  defaultDisplayName: 'Dueleaf user',
  ...messages,
  page,
  articles,
} as const;
