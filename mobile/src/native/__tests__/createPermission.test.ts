import { createPermission } from '../createPermission';

it.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('maps %j to %s', async (response, expectedStatus) => {
  const permission = createPermission(async () => response, jest.fn());

  expect(await permission.getStatus()).toBe(expectedStatus);
});

it('resolves a request with the new status', async () => {
  const permission = createPermission(jest.fn(), async () => ({ status: 'granted' }));

  expect(await permission.request()).toBe('granted');
});
