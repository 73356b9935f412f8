import type { Debt, DebtActionRequest } from '@dueleaf/domain';

import { baseApi } from '../../../shared/api/baseApi';

export const { useSendReminderMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendReminder: build.mutation<
      Debt,
      DebtActionRequest & { debtId: string; idempotencyKey: string }
    >({
      query: ({ debtId, idempotencyKey, expected }) => ({
        method: 'POST',
        url: `/debts/${debtId}/remind`,
        data: { expected },
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    }),
  }),
});
