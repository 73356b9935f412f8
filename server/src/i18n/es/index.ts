import { articles } from './articles';
import { history } from './history';
import { messages } from './messages';
import { page } from './page';
import { record } from './record';
import { replies } from './replies';
import { statement } from './statement';

export const es = {
  languageTag: 'es',
  defaultDisplayName: 'Usuario de Dueleaf',
  ...messages,
  page,
  replies,
  history,
  statement,
  record,
  articles,
};
