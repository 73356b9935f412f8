import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useServices } from '../../shared/services/useServices';
import { useAppSelector } from '../../shared/store/storeHooks';
import { ThemeRoot } from '../../shared/theme/ThemeRoot';

export function PreferredTheme({ children }: PropsWithChildren): ReactNode {
  const { setSystemThemeMode } = useServices();
  const { themeMode, accentName } = useAppSelector((state) => state.preferences);

  useEffect(() => setSystemThemeMode(themeMode), [setSystemThemeMode, themeMode]);

  return (
    <ThemeRoot themeMode={themeMode} accentName={accentName}>
      {children}
    </ThemeRoot>
  );
}
