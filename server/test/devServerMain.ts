// The dev server as the app's tests run it: with a fixed receipt instead of the recognition engine.
import { fakeReceiptOcr } from './fakeReceiptOcr';
import { runDevServer } from '../../dev/server/runDevServer';
import { runCommand } from '../src/startup/command';

await runCommand(() => runDevServer(fakeReceiptOcr));
