/** A test sets `status` for the current state, and `answer` for the user's reply to the prompt. */
export function createFakePermission({ status = 'undetermined', answer = 'granted' } = {}) {
  const permission = {
    status,
    answer,
    getStatus: async () => permission.status,
    request: jest.fn(async () => {
      if (permission.status === 'undetermined' || permission.status === 'denied') {
        permission.status = permission.answer;
      }
      return permission.status;
    }),
  };
  return permission;
}
