import type { HttpApp } from '../../http/createHttpApp';
import { DEFAULT_LOCALE, sendPage } from '../../http/pages';

const ARTICLE_KEYS = { '/privacy': 'privacy', '/delete-account': 'deleteAccount' };

export function registerArticleRoutes(app: HttpApp): void {
  for (const [url, articleKey] of Object.entries(ARTICLE_KEYS)) {
    app.get(url, { schema: { hide: true } }, (_request, reply) =>
      sendPage(reply, 'article', DEFAULT_LOCALE, { articleKey }),
    );
  }
}
