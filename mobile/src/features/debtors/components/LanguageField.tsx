import { getLanguageOfLocale, LANGUAGES } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../shared/forms/ChipField';
import { LANGUAGE_NAMES } from '../../../shared/i18n/languageNames';
import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import type { DebtorFormFields, DebtorFormValues } from '../model/debtorForm';

export function LanguageField({
  control,
}: {
  control: Control<DebtorFormValues, unknown, DebtorFormFields>;
}): ReactNode {
  const { t } = useTranslation();
  const lenderLanguage = getLanguageOfLocale(useAppSelector(selectUser).locale);
  const { value, onChange } = useController({ control, name: 'language' }).field;

  return (
    <ChipField
      label={t('debtors.language')}
      options={LANGUAGES.map((language) => ({
        value: language,
        label: LANGUAGE_NAMES[language],
      }))}
      value={value ?? lenderLanguage}
      onChange={onChange}
    />
  );
}
