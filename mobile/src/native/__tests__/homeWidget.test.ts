import { runInNewContext } from 'node:vm';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget } from 'expo-widgets';
import { AppRegistry, NativeModules } from 'react-native';

import { describePlatform } from '../../../test/describePlatform';
import { loadHomeWidget } from '../widget/loadHomeWidget';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));

const SNAPSHOT = {
  heading: 'Owed to you',
  total: '€50.00',
  updateTime: 'Updated',
  events: [{ text: 'Ana viewed the debt', day: 'Mar 1', tone: 'neutral' }],
  message: 'No activity yet',
};

/** Lists the `text` props of a tree of native views, in order. */
function listTexts(tree) {
  return Array.from(JSON.stringify(tree).matchAll(/"text":"([^"]+)"/g), (match) => match[1]);
}

/** `drawWidget` resolves with the trees that the native side receives, as `{ light, dark }`. */
function declareLayoutTests(drawWidget) {
  it('shows the total, the time of the update and the events', async () => {
    const { light } = await drawWidget(SNAPSHOT);

    expect(listTexts(light)).toEqual([
      'Owed to you',
      'Updated',
      '€50.00',
      'Ana viewed the debt',
      'Mar 1',
    ]);
  });

  it('shows the message when there are no events', async () => {
    const { light } = await drawWidget({ ...SNAPSHOT, events: [] });

    expect(listTexts(light)).toContain('No activity yet');
  });

  it('has a dark background in dark mode', async () => {
    const { dark } = await drawWidget(SNAPSHOT);

    expect(JSON.stringify(dark)).toContain('#162032');
  });

  it('links to Activity', async () => {
    const { light } = await drawWidget(SNAPSHOT);

    expect(JSON.stringify(light)).toContain('"dueleaf://activity"');
  });
}

describePlatform('android', () => {
  const drawWidgetById = jest.fn();
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [{ widgetId: 1 }], drawWidgetById };
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();

  async function drawWidget(snapshot) {
    const renderedTrees = new Promise((resolve) => drawWidgetById.mockImplementationOnce(resolve));
    await loadHomeWidget().showSnapshot(snapshot);
    return renderedTrees;
  }

  async function addWidgetToLauncher() {
    loadHomeWidget();
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    await getTask()({ widgetAction: 'WIDGET_ADDED', widgetId: 2 });
    const [trees] = drawWidgetById.mock.calls.find(([, , widgetId]) => widgetId === 2);
    return trees;
  }

  declareLayoutTests(drawWidget);

  it('draws the stored snapshot in a widget that is added later', async () => {
    await drawWidget(SNAPSHOT);

    const { light } = await addWidgetToLauncher();

    expect(listTexts(light)).toContain('€50.00');
  });

  it('is signed out before the first start of the app', async () => {
    await AsyncStorage.clear();

    const { light } = await addWidgetToLauncher();

    expect(listTexts(light)).toEqual(['Dueleaf', 'Sign in to see what you’re owed.']);
  });
});

describePlatform('ios', () => {
  /** Evaluates the layout's source text as the extension does, with only @expo/ui in scope. */
  function evaluateLayout(props, colorScheme) {
    function createElement(type, elementProps) {
      return {
        type,
        props: elementProps,
        text: type === 'Text' ? elementProps.children : undefined,
      };
    }
    const viewNames = Object.keys(jest.requireActual('@expo/ui/swift-ui'));
    const [, source] = createWidget.mock.lastCall;
    const renderLayout = runInNewContext(`(${source})`, {
      ...Object.fromEntries(viewNames.map((name) => [name, name])),
      ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
      _jsx: createElement,
      _jsxs: createElement,
    });
    return renderLayout(props, { colorScheme });
  }

  async function drawWidget(snapshot) {
    await loadHomeWidget().showSnapshot(snapshot);
    const [props] = createWidget.mock.results[0].value.updateSnapshot.mock.lastCall;
    return { light: evaluateLayout(props, 'light'), dark: evaluateLayout(props, 'dark') };
  }

  declareLayoutTests(drawWidget);

  it('draws a placeholder without props', () => {
    loadHomeWidget();

    expect(evaluateLayout({}, 'light').type).toBe('Image');
  });
});
