import { baseApi } from '../../../shared/api/baseApi';

export const { useSendReminderMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendReminder: build.mutation<unknown, { debtId: string; idempotencyKey: string }>({
      query: ({ debtId, idempotencyKey }) => ({
        method: 'POST',
        url: `/debts/${debtId}/remind`,
        data: {},
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    }),
  }),
});
