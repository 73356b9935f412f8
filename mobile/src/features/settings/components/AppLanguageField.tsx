import { getLanguageOfLocale, type Language } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../shared/forms/Field';
import { getLocale } from '../../../shared/i18n/getLocale';
import { useLocale } from '../../../shared/i18n/useLocale';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { LanguageChips } from '../../../shared/preferences/LanguageChips';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useUpdateUser } from '../hooks/useUpdateUser';

/** Sets the language of this device and of the account's reminders, and reports a difference. */
export function AppLanguageField(): ReactNode {
  const { t } = useTranslation();
  const { deviceRegion } = useServices();
  const updateUser = useUpdateUser();
  const appLanguage = getLanguageOfLocale(useLocale());
  const accountLanguage = getLanguageOfLocale(useAppSelector(selectUser).locale);
  const isSameLanguage = appLanguage === accountLanguage;

  function setAccountLanguage(language: Language): void {
    updateUser({ locale: getLocale(language, deviceRegion) });
  }

  return (
    <>
      <Field
        label={t('settings.language')}
        hint={isSameLanguage ? t('settings.languageHint') : undefined}
      >
        <LanguageChips onChange={setAccountLanguage} />
      </Field>
      {!isSameLanguage && (
        <Notice
          tone="info"
          message={t(`settings.reminderLanguage.${accountLanguage}`)}
          action={{
            label: t('settings.useAppLanguage'),
            onPress: () => setAccountLanguage(appLanguage),
          }}
        />
      )}
    </>
  );
}
