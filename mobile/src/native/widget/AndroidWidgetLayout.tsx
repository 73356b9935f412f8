import type { ReactElement } from 'react';
import { type ColorProp, FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { ACTIVITY_LINK } from '../../shared/navigation/links';
import type { WidgetSnapshot } from '../../shared/services/HomeWidget';
import { createLeafSvg } from '../../shared/theme/leaf';
import { RADIUS, SPACING } from '../../shared/theme/metrics';
import type { Palette, PaletteColor } from '../../shared/theme/palette';

interface WidgetRowProps {
  leading: ReactElement;
  text: string;
  detail: string;
  textColor: ColorProp;
  detailColor: ColorProp;
}

function WidgetRow({
  leading,
  text,
  detail,
  textColor,
  detailColor,
}: WidgetRowProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      {leading}
      <FlexWidget style={{ flex: 1, marginHorizontal: SPACING.sm }}>
        <TextWidget
          text={text}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 13, color: textColor }}
        />
      </FlexWidget>
      <TextWidget text={detail} maxLines={1} style={{ fontSize: 11, color: detailColor }} />
    </FlexWidget>
  );
}

interface AndroidWidgetLayoutProps {
  snapshot: WidgetSnapshot;
  palette: Palette;
}

/**
 * react-native-android-widget calls components as plain functions, so they cannot use hooks or
 * fragments, or return null.
 */
export function AndroidWidgetLayout({ snapshot, palette }: AndroidWidgetLayoutProps): ReactElement {
  const { heading, total, updateTime, events, message } = snapshot;
  const colors = palette as Record<PaletteColor, ColorProp>;
  const bodyTexts = events.length > 0 ? events.map((event) => event.text) : [message];

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: ACTIVITY_LINK }}
      // The widget is drawn as one image, so a screen reader has only this label.
      accessibilityLabel={[heading, total, ...bodyTexts, updateTime].filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADIUS.card,
        backgroundColor: colors.surface,
      }}
    >
      <WidgetRow
        leading={<SvgWidget svg={createLeafSvg(colors.accent)} style={{ width: 16, height: 16 }} />}
        text={heading}
        detail={updateTime}
        textColor={colors.text}
        detailColor={colors.secondaryText}
      />
      {total !== '' && (
        <TextWidget
          text={total}
          maxLines={1}
          allowFontScaling={false}
          style={{
            width: 'match_parent',
            height: 40,
            fontSize: 28,
            fontWeight: '800',
            adjustsFontSizeToFit: true,
            color: colors.accent,
          }}
        />
      )}
      <FlexWidget style={{ width: 'match_parent', flex: 1, justifyContent: 'space-evenly' }}>
        {events.length > 0 ? (
          events.map(({ text, day, tone }, index) => (
            <WidgetRow
              key={index}
              leading={
                <FlexWidget
                  style={{
                    width: 8,
                    height: 8,
                    marginHorizontal: 4,
                    borderRadius: 4,
                    backgroundColor: colors[tone],
                  }}
                />
              }
              text={text}
              detail={day}
              textColor={colors.text}
              detailColor={colors.secondaryText}
            />
          ))
        ) : (
          <TextWidget text={message} style={{ fontSize: 15, color: colors.secondaryText }} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
