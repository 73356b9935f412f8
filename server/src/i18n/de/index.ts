import { articles } from './articles';
import { history } from './history';
import { messages } from './messages';
import { page } from './page';
import { record } from './record';
import { replies } from './replies';
import { statement } from './statement';

export const de = {
  languageTag: 'de',
  defaultDisplayName: 'Dueleaf-Mitglied',
  ...messages,
  page,
  replies,
  history,
  statement,
  record,
  articles,
};
