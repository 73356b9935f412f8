import { getTranslator } from '../../i18n/translator';
import type { EmailMessage } from '../../services';
import { renderTemplate } from '../../templates/renderTemplate';
import type { CodePurpose } from '../emailCodes/emailCodeRepository';
import { CODE_LIFETIME_MINUTES } from '../emailCodes/emailCodes';

/** Has no user-supplied text, because the requester may not own the address `to`. */
export interface CodeEmailContent {
  purpose: CodePurpose;
  code: string;
  to: string;
  locale: string;
}

export function composeCodeEmail({ purpose, code, to, locale }: CodeEmailContent): EmailMessage {
  const t = getTranslator(locale);
  const texts = {
    subject: t(`codeEmail.${purpose}.subject`),
    instruction: t(`codeEmail.${purpose}.instruction`),
    validity: t('codeEmail.validity', { minuteCount: CODE_LIFETIME_MINUTES }),
    footer: t('codeEmail.footer'),
  };
  return {
    to,
    subject: texts.subject,
    text: `${[texts.instruction, code, texts.validity, texts.footer].join('\n\n')}\n`,
    html: renderTemplate('emails/code', locale, { ...texts, code }),
  };
}
