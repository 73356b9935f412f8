import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactImportSheet } from './contacts/ContactImportSheet';
import { selectDebtors } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/lists/ListRow';
import { RowText } from '../../../shared/ui/lists/RowText';
import type { OverlayState } from '../../../shared/ui/overlays/Overlay';
import { PickerSheet } from '../../../shared/ui/overlays/PickerSheet';
import { useContactImport } from '../hooks/useContactImport';
import { formatMainAddress } from '../model/formatMainAddress';
import { getDebtorSearchText } from '../model/getDebtorSearchText';

interface DebtorPickerSheetProps extends OverlayState {
  selectedId?: string;
  onSelect: (debtorId: string) => void;
  onCreate: (searchText: string) => void;
}

export function DebtorPickerSheet({
  selectedId,
  onCreate,
  ...sheetProps
}: DebtorPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const debtors = useAppSelector(selectDebtors);
  const contactImport = useContactImport();
  const options = useMemo(
    () =>
      debtors.map((debtor) => ({
        id: debtor.id,
        title: debtor.name,
        subtitle: formatMainAddress(debtor),
        keywords: getDebtorSearchText(debtor),
      })),
    [debtors],
  );

  return (
    <>
      <PickerSheet
        {...sheetProps}
        isVisible={sheetProps.isVisible && !contactImport.sheet.isVisible}
        hasAvatars
        title={t('debtors.choose')}
        searchLabel={t('debtors.search')}
        options={options}
        selectedId={selectedId}
        header={(searchText) => (
          <>
            <ListRow
              onPress={() => {
                sheetProps.onClose();
                onCreate(searchText.trim());
              }}
            >
              <IconTile icon="person-add-outline" size={40} />
              <RowText title={t('debtors.new')} />
            </ListRow>
            {contactImport.isAvailable && (
              <ListRow onPress={contactImport.openSheet}>
                <IconTile icon="book-outline" size={40} />
                <RowText title={t('contacts.import')} />
              </ListRow>
            )}
          </>
        )}
      />
      <ContactImportSheet
        {...contactImport.sheet}
        onChoose={(id) => {
          sheetProps.onClose();
          sheetProps.onSelect(id);
        }}
      />
    </>
  );
}
