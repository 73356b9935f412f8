/* eslint-disable @typescript-eslint/no-require-imports -- Each library has native views for one system only. */
import { Platform } from 'react-native';

import type * as AndroidModule from './createAndroidWidget';
import type * as IosModule from './createIosWidget';
import type { HomeWidget } from '../../shared/services/HomeWidget';

/** The name under which both native projects declare the widget, in config/widgetPlugins.js. */
const WIDGET_NAME = 'BalanceWidget';

export function loadHomeWidget(): HomeWidget {
  return Platform.OS === 'ios'
    ? (require('./createIosWidget') as typeof IosModule).createIosWidget(WIDGET_NAME)
    : (require('./createAndroidWidget') as typeof AndroidModule).createAndroidWidget(WIDGET_NAME);
}
