import { isGsmText } from '@dueleaf/domain';

import type { SmsSender } from '../services';

const DEFAULT_TIMEOUT_MS = 30_000;
const ACCEPTED_STATUS = 202;
const UCS2_CODING = '2';

/** Requests the final reports: delivered (1), undelivered (2) and rejected by the SMS centre (16). */
const REPORT_MASK = String(1 + 2 + 16);

/** `gatewayUrl` is Kannel's `/cgi-bin/sendsms`, with `username`, `password` and `from` as query. */
export function createKannelSmsSender(
  gatewayUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsSender {
  return {
    async sendSms({ to, text }, reportUrl) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('dlr-mask', REPORT_MASK);
      // Kannel replaces %d with the type of the report.
      url.searchParams.set('dlr-url', `${reportUrl}?status=%d`);
      if (!isGsmText(text)) {
        // In its default coding, Kannel replaces each character outside GSM-7 with "?".
        url.searchParams.set('coding', UCS2_CODING);
      }

      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      const responseText = await response.text();
      if (response.status !== ACCEPTED_STATUS) {
        throw new Error(`The SMS gateway returned status ${response.status}: ${responseText}`);
      }
      return { providerMessageId: null };
    },
  };
}
