import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { ACTIVITY_LINK } from '../../shared/navigation/links';
import type { HomeWidget, WidgetSnapshot } from '../../shared/services/HomeWidget';
import { PALETTES } from '../../shared/theme/palette';

/** Every prop is absent when the system draws the widget's placeholder. */
interface IosWidgetProps {
  snapshot?: WidgetSnapshot;
  palettes?: typeof PALETTES;
  link?: string;
}

/**
 * The directive turns this function into source text for the widget extension's own runtime. It can
 * use its parameters and the exports of @expo/ui, and nothing else that this file imports.
 */
function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { snapshot, palettes, link } = props;
  if (!snapshot || !palettes || !link) {
    return <Image systemName="leaf.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const colors = palettes[environment.colorScheme ?? 'light'];

  function renderRow(leading: ReactElement, text: string, detail: string): ReactElement {
    return (
      <HStack spacing={8}>
        {leading}
        <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.text), lineLimit(1)]}>
          {text}
        </Text>
        <Spacer minLength={0} />
        <Text
          modifiers={[font({ size: 11 }), foregroundStyle(colors.secondaryText), layoutPriority(1)]}
        >
          {detail}
        </Text>
      </HStack>
    );
  }

  function renderSymbol(
    name: 'leaf.fill' | 'circle.fill',
    size: number,
    color: string,
  ): ReactElement {
    return <Image systemName={name} size={size} color={color} modifiers={[frame({ width: 16 })]} />;
  }

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        privacySensitive(),
        widgetURL(link),
        containerBackground(colors.surface, 'widget'),
      ]}
    >
      {renderRow(
        renderSymbol('leaf.fill', 13, colors.accent),
        snapshot.heading,
        snapshot.updateTime,
      )}
      <Text
        modifiers={[
          font({ size: 28, weight: 'heavy' }),
          foregroundStyle(colors.accent),
          lineLimit(1),
          minimumScaleFactor(0.4),
        ]}
      >
        {snapshot.total}
      </Text>
      <Spacer minLength={0} />
      {snapshot.events.length > 0 ? (
        snapshot.events.map((event) =>
          renderRow(renderSymbol('circle.fill', 7, colors[event.tone]), event.text, event.day),
        )
      ) : (
        <Text modifiers={[font({ size: 15 }), foregroundStyle(colors.secondaryText)]}>
          {snapshot.message}
        </Text>
      )}
    </VStack>
  );
}

export function createIosWidget(widgetName: string): HomeWidget {
  const widget = createWidget(widgetName, IosWidgetLayout);

  return {
    showSnapshot(snapshot) {
      widget.updateSnapshot({ snapshot, palettes: PALETTES, link: ACTIVITY_LINK });
      return Promise.resolve();
    },
  };
}
