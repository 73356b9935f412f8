import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';
import { createSignedOutSnapshot } from '../../features/widget/model/widgetSnapshot';
import type { HomeWidget, WidgetSnapshot } from '../../shared/services/HomeWidget';
import { PALETTES } from '../../shared/theme/palette';
import { createDeviceTranslator } from '../createDeviceTranslator';

const SNAPSHOT_KEY = 'widgetSnapshot';

function createLayouts(snapshot: WidgetSnapshot): WidgetRepresentation {
  return {
    light: <AndroidWidgetLayout snapshot={snapshot} palette={PALETTES.light} />,
    dark: <AndroidWidgetLayout snapshot={snapshot} palette={PALETTES.dark} />,
  };
}

async function readSnapshot(): Promise<WidgetSnapshot> {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return json
    ? (JSON.parse(json) as WidgetSnapshot)
    : createSignedOutSnapshot(createDeviceTranslator());
}

export function createAndroidWidget(widgetName: string): HomeWidget {
  // The launcher requests a render when a widget is added or resized, even if the app is closed.
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    renderWidget(createLayouts(await readSnapshot()));
  });

  return {
    async showSnapshot(snapshot) {
      await Promise.all([
        AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
        requestWidgetUpdate({ widgetName, renderWidget: () => createLayouts(snapshot) }),
      ]);
    },
  };
}
