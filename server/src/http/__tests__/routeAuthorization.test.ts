import type { InjectOptions } from 'fastify';
import readExcelFile from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { createTestServer } from '../../../test/createTestServer';
import { buildDebtRequest, buildSplitRequest, createLender } from '../../../test/factories';
import { buildUpload, createPdf } from '../../../test/files';
import { createPopulatedAccount } from '../../../test/populatedAccount';

const PUBLIC_ROUTES = [
  'GET /auth/accounts/:id',
  'GET /config',
  'GET /d/:viewToken',
  'GET /d/:viewToken/acknowledge',
  'GET /d/:viewToken/claim',
  'GET /d/:viewToken/dispute',
  'GET /d/:viewToken/promise',
  'GET /d/:viewToken/stop-reminders',
  'GET /d/:viewToken/withdraw-claim',
  'GET /delete-account',
  'GET /health',
  'GET /openapi.json',
  'GET /privacy',
  'GET /rates',
  'GET /s/:statementToken',
  'GET /s/:statementToken/claim',
  'GET /s/:statementToken/stop-reminders',
  'GET /s/:statementToken/withdraw-claim',
  'GET /sms-reports/:reportToken',
  'GET /time-zones',
  'GET /u/:unsubscribeToken',
  'GET /u/:unsubscribeToken/resubscribe',
  'POST /auth/email/reset',
  'POST /auth/email/reset/confirm',
  'POST /auth/email/signin',
  'POST /auth/email/signup',
  'POST /auth/facebook',
  'POST /auth/google',
  'POST /d/:viewToken/acknowledge',
  'POST /d/:viewToken/claim',
  'POST /d/:viewToken/dispute',
  'POST /d/:viewToken/promise',
  'POST /d/:viewToken/stop-reminders',
  'POST /d/:viewToken/withdraw-claim',
  'POST /s/:statementToken/claim',
  'POST /s/:statementToken/stop-reminders',
  'POST /s/:statementToken/withdraw-claim',
  'POST /u/:unsubscribeToken',
  'POST /u/:unsubscribeToken/resubscribe',
];

type Account = Awaited<ReturnType<typeof createPopulatedAccount>>;

interface Route {
  method: InjectOptions['method'];
  url: string;
  schema?: { body?: z.ZodType };
}

/** Collects the routes as they are registered, so that a new route is tested automatically. */
async function setUpRouteList() {
  const routes: Route[] = [];
  const server = await createTestServer();
  server.app.addHook('onRoute', (route) => void routes.push({ ...route } as Route));
  await server.app.ready();
  return { server, routes: routes.filter((route) => route.method !== 'HEAD') };
}

function hasIdInBody({ url, schema }: Route) {
  // These routes ignore an unknown id, because a queued change may have deleted the debt.
  if (url === '/debts/release-reminders' || url === '/debts/start-reminders') {
    return false;
  }

  const jsonSchema =
    schema?.body && z.toJSONSchema(schema.body, { io: 'input', unrepresentable: 'any' });
  return /\wIds?":/.test(JSON.stringify(jsonSchema));
}

/** Sends a request that is valid on every route, apart from whose records its ids name. */
function sendRequest(
  { method, url }: Route,
  caller: Account,
  idOwners: { path: Account; body: Account },
) {
  const path = url.replace(
    /(\w+)\/:id/,
    (_match, name) => `${name}/${idOwners.path.idsByResource[name]}`,
  );
  if (url.endsWith('/attachments')) {
    return caller.lender.request(method, path, buildUpload(createPdf()));
  }
  const { debtors: debtorId, debts: debtId } = idOwners.body.idsByResource;
  const body = {
    ...buildDebtRequest(debtorId),
    ...buildSplitRequest([debtorId]),
    sourceDebtorId: debtorId,
    allocations: [{ debtId, amountMinor: 5000 }],
  };
  return caller.lender.request(method, path, body);
}

async function listRoutesWithOtherStatus(
  status: number,
  routes: Route[],
  sendRouteRequest: (route: Route) => Promise<{ status: number }>,
) {
  expect(routes).not.toEqual([]);
  const responses = await Promise.all(routes.map(sendRouteRequest));
  return routes
    .filter((_route, index) => responses[index].status !== status)
    .map(({ method, url }) => `${method} ${url}`)
    .sort();
}

it('returns 401 without a token on all but the public routes', async () => {
  const { server, routes } = await setUpRouteList();

  const openRoutes = await listRoutesWithOtherStatus(401, routes, ({ method, url }) =>
    server.request(method, url),
  );

  expect(openRoutes).toEqual(PUBLIC_ROUTES);
});

it.each([
  [
    'path',
    (route: Route) =>
      route.url.includes(':') && !PUBLIC_ROUTES.includes(`${route.method} ${route.url}`),
  ],
  ['body', hasIdInBody],
])("returns 404 on every route for another lender's id in the %s", async (location, takesId) => {
  const { server, routes } = await setUpRouteList();
  const caller = await createPopulatedAccount(server);
  const idOwners = { path: caller, body: caller, [location]: await createPopulatedAccount(server) };

  const exposedRoutes = await listRoutesWithOtherStatus(404, routes.filter(takesId), (route) =>
    sendRequest(route, caller, idOwners),
  );

  expect(exposedRoutes).toEqual([]);
});

it.each([
  ['/debts', { items: [] }],
  ['/debtors', { items: [] }],
  ['/series', { items: [] }],
  ['/activity', { items: [] }],
  ['/notifications', { items: [] }],
  ['/balance', { balances: [] }],
  ['/changes', { debtors: [], debts: [], series: [], deletedIds: [] }],
])("omits another lender's records from %s", async (url, expectedBody) => {
  const server = await createTestServer();
  await createPopulatedAccount(server);
  const lender = await createLender(server);

  expect((await lender.get(url)).body).toMatchObject(expectedBody);
});

it("omits another lender's records from the workbook", async () => {
  const server = await createTestServer();
  await createPopulatedAccount(server);
  const lender = await createLender(server);

  const sheets = await readExcelFile((await lender.get('/export/account.xlsx')).bytes);

  expect(sheets.map(({ data }) => data.slice(1))).toEqual([[], []]);
});
