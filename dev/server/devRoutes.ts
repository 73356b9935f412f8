import { emailSchema, type Instant, instantSchema, planSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { renderDevPage } from './devPage/renderDevPage';
import type { SettableClock } from './fakes/settableClock';
import { billingOutcomeSchema, type Fakes } from './fakes/startFakes';
import type { Server } from '../../server/src/createServer';
import { changePlanByEmail } from '../../server/src/features/plans/changePlan';
import type { HttpApp } from '../../server/src/http/createHttpApp';

export interface DevTools {
  server: Server;
  clock: SettableClock;
  fakes: Fakes;
  runDueJobs: () => Promise<void>;
}

/** A JSON boolean, or the value of a checkbox, which a form omits when it is unchecked. */
const flagSchema = z.union([z.boolean(), z.stringbool()]).default(false);

async function setTimeAndRunJobs({ clock, runDueJobs }: DevTools, instant: Instant): Promise<void> {
  // Jobs that are due before the change must record the previous time.
  await runDueJobs();
  clock.setTime(instant);
  await runDueJobs();
}

export function registerDevRoutes(app: HttpApp, tools: DevTools): void {
  const { server, clock, fakes } = tools;

  app.get('/dev', { helmet: { contentSecurityPolicy: false } }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderDevPage(clock, fakes)),
  );

  app.get('/dev/messages', () => fakes.messages);

  app.get('/dev/clock', () => ({ now: clock.getTime() }));

  app.post('/dev/clock', {
    schema: { body: z.object({ now: instantSchema }) },
    handler: async ({ body }) => {
      await setTimeAndRunJobs(tools, body.now);
      return { now: clock.getTime() };
    },
  });

  app.post('/dev/plan', {
    schema: { body: z.object({ email: emailSchema, plan: planSchema }) },
    handler: async ({ body }) => {
      await changePlanByEmail(server.context, body.email, body.plan);
      return body;
    },
  });

  app.get('/dev/billing', () => ({ outcome: fakes.controls.billingOutcome }));

  app.post('/dev/billing', {
    schema: { body: z.object({ outcome: billingOutcomeSchema }) },
    handler: ({ body }) => {
      fakes.controls.billingOutcome = body.outcome;
      return body;
    },
  });

  app.post('/dev/outages', {
    schema: { body: z.object({ email: flagSchema, sms: flagSchema }) },
    handler: ({ body }) => {
      fakes.controls.outages = body;
      return body;
    },
  });
}
