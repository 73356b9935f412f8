import { createServer, type ServerResponse } from 'node:http';

import { expect, it } from 'vitest';

import { listenOnLoopback } from '../../../test/loopbackServer';
import { createKannelSmsSender } from '../kannelSmsSender';

const MESSAGE = { to: '+442079460123', text: 'Tom & José: €5 + tip' };
const REPORT_URL = 'https://dueleaf.example/sms-reports/token';

function acceptMessage(response: ServerResponse) {
  response.writeHead(202).end('0: Accepted for delivery');
}

async function startGatewayStub(respond = acceptMessage) {
  const queries: object[] = [];
  const host = await listenOnLoopback(
    createServer((request, response) => {
      queries.push(Object.fromEntries(new URLSearchParams(request.url!.split('?')[1])));
      respond(response);
    }),
  );
  return {
    url: `http://${host}/cgi-bin/sendsms?username=user&password=secret&from=Dueleaf`,
    queries,
  };
}

it('adds the message to the query of the gateway URL', async () => {
  const gateway = await startGatewayStub();

  await createKannelSmsSender(gateway.url).sendSms(MESSAGE, REPORT_URL);

  expect(gateway.queries).toEqual([
    {
      ...MESSAGE,
      username: 'user',
      password: 'secret',
      from: 'Dueleaf',
      charset: 'UTF-8',
      'dlr-mask': '19',
      'dlr-url': 'https://dueleaf.example/sms-reports/token?status=%d',
    },
  ]);
});

it('selects UCS-2 for text outside GSM-7', async () => {
  const gateway = await startGatewayStub();

  await createKannelSmsSender(gateway.url).sendSms({ ...MESSAGE, text: 'Привет' }, REPORT_URL);

  expect(gateway.queries).toMatchObject([{ text: 'Привет', coding: '2' }]);
});

it("rejects with the gateway's refusal", async () => {
  const gateway = await startGatewayStub((response) =>
    response.writeHead(403).end('Authorization failed for sendsms'),
  );

  await expect(createKannelSmsSender(gateway.url).sendSms(MESSAGE, REPORT_URL)).rejects.toThrow(
    'The SMS gateway returned status 403: Authorization failed for sendsms',
  );
});

it('times out when the gateway does not respond', async () => {
  const gateway = await startGatewayStub(() => {});

  await expect(
    createKannelSmsSender(gateway.url, 50).sendSms(MESSAGE, REPORT_URL),
  ).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
