import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SquareButton } from '../../../shared/ui/controls/SquareButton';
import { Header } from '../../../shared/ui/layout/Header';
import { useIsNarrowScreen } from '../../../shared/ui/layout/useIsNarrowScreen';
import { MenuSheet } from '../../../shared/ui/overlays/MenuSheet';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';

/** On a narrow screen the actions are in a menu, because three buttons would truncate the title. */
export function DebtsHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const [menu, openMenu] = useOverlay();
  const title = t('common.tabs.Debts');
  const actions = [
    {
      icon: 'push-outline',
      label: t('imports.open'),
      onPress: () => navigation.navigate('Import', {}),
    },
    {
      icon: 'receipt-outline',
      label: t('splits.start'),
      onPress: () => navigation.navigate('Split', {}),
    },
    {
      icon: 'repeat-outline',
      label: t('series.title'),
      onPress: () => navigation.navigate('SeriesList'),
    },
  ] as const;

  return (
    <Header isTab title={title}>
      {isNarrowScreen ? (
        <SquareButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={openMenu}
        />
      ) : (
        actions.map((action) => <SquareButton key={action.icon} {...action} />)
      )}
      <MenuSheet {...menu} title={title} items={actions} />
    </Header>
  );
}
