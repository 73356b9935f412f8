import zlib from 'node:zlib';

import {
  type Balance,
  formatAmount,
  listPaymentOptions,
  type PaymentOption,
} from '@dueleaf/domain';
import QRCode from 'qrcode';

import type { PageLink } from './linkRepository';

export interface PaymentCard {
  amount: string;
  options: (PaymentOption & { qrImageUrl?: string })[];
}

/** A PNG with one pixel per module is much smaller than an SVG. The style sheet scales it. */
const QR_OPTIONS = {
  errorCorrectionLevel: 'M',
  scale: 1,
  rendererOpts: { deflateStrategy: zlib.constants.Z_DEFAULT_STRATEGY },
} as const;

async function addQrCode(option: PaymentOption): Promise<PaymentCard['options'][number]> {
  const qrImageUrl = option.qrPayload && (await QRCode.toDataURL(option.qrPayload, QR_OPTIONS));
  return { ...option, qrImageUrl };
}

/** The ways to pay `request.amountMinor`. There are none for an amount of 0. */
export async function buildPaymentCard(
  { lender, locale }: PageLink,
  request: Balance & { title: string },
): Promise<PaymentCard> {
  const { displayName: lenderName, paymentMethods } = lender;
  const options =
    request.amountMinor > 0 ? listPaymentOptions({ ...request, lenderName, paymentMethods }) : [];
  return {
    amount: formatAmount(request.amountMinor, request.currency, locale),
    options: await Promise.all(options.map(addQrCode)),
  };
}
