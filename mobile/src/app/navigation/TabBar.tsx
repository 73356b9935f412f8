import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { TabParams } from '../../shared/navigation/routeParams';
import { useTheme } from '../../shared/theme/theme';
import { AppText } from '../../shared/ui/AppText';
import { Tappable } from '../../shared/ui/controls/Tappable';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { useIsKeyboardVisible } from '../../shared/ui/layout/useIsKeyboardVisible';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-outline',
  Debts: 'list-outline',
  Debtors: 'people-outline',
  Activity: 'pulse-outline',
  Settings: 'settings-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const surface = { backgroundColor: palette.surface, borderColor: palette.hairline };

  if (useIsKeyboardVisible()) {
    return <View style={{ height: insets.bottom }} />;
  }
  return (
    <View role="tablist" style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'secondaryText';

        return (
          <Tappable
            key={route.key}
            // VoiceOver has no trait for the tab role.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            testID={`tab-${name}`}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
            <AppText
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              isCentered
              style={styles.label}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
            <View style={[styles.dot, isSelected && { backgroundColor: palette.accent }]} />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingTop: 4,
  },
  // `minWidth` gives tabs with short labels equal widths. A longer label widens only its tab.
  label: { minWidth: 50 },
  dot: { width: 5, height: 5, borderRadius: 2.5 },
});
