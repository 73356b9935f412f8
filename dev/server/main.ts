import { runDevServer } from './runDevServer';
import { createLocalReceiptOcr } from '../../server/src/adapters/receiptOcr/createLocalReceiptOcr';
import { runCommand } from '../../server/src/startup/command';

await runCommand(() => runDevServer(createLocalReceiptOcr()));
