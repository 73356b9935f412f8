import { balanceSchema } from '@dueleaf/domain';
import { z } from 'zod';

import type { HttpApp } from '../../../http/createHttpApp';
import { listBalances } from '../repositories/balanceRepository';

export function registerBalanceRoutes(app: HttpApp): void {
  app.get('/balance', {
    schema: {
      summary: 'Get the sum of active and claimed debts per currency',
      response: { 200: z.object({ balances: z.array(balanceSchema) }) },
    },
    handler: async ({ scope }) => ({ balances: await listBalances(scope) }),
  });
}
