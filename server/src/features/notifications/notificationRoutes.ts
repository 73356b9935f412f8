import {
  LATEST_NOTIFICATION_CURSOR,
  notificationPageSchema,
  pageQuerySchema,
} from '@dueleaf/domain';
import { z } from 'zod';

import { getNotificationPage } from './getNotificationPage';
import type { HttpApp } from '../../http/createHttpApp';

const CURSOR_PATTERN = new RegExp(`^(\\d{0,15}|${LATEST_NOTIFICATION_CURSOR})$`);

export function registerNotificationRoutes(app: HttpApp): void {
  app.get('/notifications', {
    schema: {
      summary: 'List the notifications after a cursor, oldest first',
      querystring: pageQuerySchema.extend({
        cursor: z.string().regex(CURSOR_PATTERN).default('0'),
      }),
      response: { 200: notificationPageSchema },
    },
    handler: ({ scope, query }) => getNotificationPage(scope, query.cursor, query.limit),
  });
}
