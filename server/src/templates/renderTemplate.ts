import { Eta } from 'eta';

import { getTranslator } from '../i18n/translator';

const eta = new Eta({ views: import.meta.dirname, cache: true, rmWhitespace: true });

/** Renders the `.eta` file `templateName` with `data`, and the translator of `locale` as `t`. */
export function renderTemplate(templateName: string, locale: string, data: object): string {
  return eta.render(templateName, { ...data, t: getTranslator(locale) });
}
