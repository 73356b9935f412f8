import { z } from 'zod';

import type { HttpApp } from '../../http/createHttpApp';
import { sendPage } from '../../http/pages';
import { negotiateLanguage } from '../../i18n/locales';

const ARTICLE_KEYS = { '/privacy': 'privacy', '/delete-account': 'deleteAccount' };

export function registerArticleRoutes(app: HttpApp): void {
  for (const [url, articleKey] of Object.entries(ARTICLE_KEYS)) {
    app.get(url, {
      schema: { hide: true, querystring: z.object({ lang: z.string().optional() }) },
      handler: ({ query, headers }, reply) => {
        const language = negotiateLanguage(query.lang ?? headers['accept-language']);
        return sendPage(reply, 'article', language, { articleKey });
      },
    });
  }
}
