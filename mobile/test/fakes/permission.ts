/** `status` is the current permission status, and `answer` the status after a prompt. */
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
