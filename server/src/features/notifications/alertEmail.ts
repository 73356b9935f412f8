import { getTextLocale } from '@dueleaf/domain';

import type { PendingAlert } from './alertEmailRepository';
import type { UserRow } from '../../database/tables';
import { getTranslator } from '../../i18n/translator';
import type { EmailMessage } from '../../services';
import { renderTemplate } from '../../templates/renderTemplate';

const MAX_LISTED_ALERT_COUNT = 50;

/** `alerts` must not be empty. */
export function composeAlertEmail(
  to: string,
  lender: UserRow,
  alerts: PendingAlert[],
): EmailMessage {
  const locale = getTextLocale(lender.locale);
  const t = getTranslator(locale);
  const listedAlerts = alerts.slice(0, MAX_LISTED_ALERT_COUNT);
  const omittedCount = alerts.length - listedAlerts.length;
  const title = alerts[0]?.title ?? '';

  const texts = {
    subject: alerts.length > 1 ? t('alertEmail.subject', { alertCount: alerts.length }) : title,
    heading: t('alertEmail.heading'),
    instruction: t('alertEmail.instruction'),
    remainder: omittedCount > 0 ? t('alertEmail.remainder', { alertCount: omittedCount }) : null,
    footer: t('alertEmail.footer'),
  };
  const paragraphs = [
    ...listedAlerts.map((alert) => `${alert.title}\n${alert.body}`),
    texts.remainder,
    texts.instruction,
    texts.footer,
  ];

  return {
    to,
    messageKey: [lender.id, ...alerts.map(({ id }) => id)].join(),
    subject: texts.subject,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
    html: renderTemplate('emails/alerts', locale, { ...texts, alerts: listedAlerts }),
  };
}
