/**
 * The Android widget's building blocks. The library calls components as plain functions, so they
 * can use no hook or fragment and must not return null.
 */
import { FlexWidget, ImageWidget, TextWidget } from 'react-native-android-widget';
import { WIDGET_METRICS as metrics } from './widgetStyle';

const CENTRE_CONTENT = { alignItems: 'center', justifyContent: 'center' };

export function Label({ text, colour, fontSize, style }) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ color: colour, fontSize, fontFamily: 'Inter_600SemiBold', ...style }}
    />
  );
}

export function Title({ style, ...labelProps }) {
  return <Label {...labelProps} style={{ fontFamily: 'Fraunces_600SemiBold', ...style }} />;
}

export function Paper({ colours, width = 'match_parent', height = 'match_parent', children }) {
  const borderRadius = metrics.cornerRadius - metrics.padding;
  const backgroundColor = colours.paper;
  return (
    <FlexWidget style={{ ...CENTRE_CONTENT, width, height, borderRadius, backgroundColor }}>
      {children}
    </FlexWidget>
  );
}

/** A launcher's cells are rarely square, so the paper extends around the square image. */
export function Page({ entry, colours, width, height }) {
  const imageSize = Math.min(width, height);
  return (
    <Paper colours={colours} width={width} height={height}>
      <ImageWidget
        image={entry.imageUri}
        imageWidth={imageSize}
        imageHeight={imageSize}
        radius={metrics.cornerRadius - metrics.padding}
      />
    </Paper>
  );
}

function WeekDay({ day, colours }) {
  const unmarkedTextColour = day.isToday ? colours.text : colours.secondaryText;
  const ringStyle = { borderWidth: metrics.dayRingWidth, borderColor: colours.accent };
  return (
    <FlexWidget
      style={{
        ...CENTRE_CONTENT,
        ...(day.isToday && ringStyle),
        width: metrics.daySize,
        height: metrics.daySize,
        borderRadius: metrics.daySize / 2,
        backgroundColor: day.isMarked ? colours.accent : colours.accentTint,
      }}
    >
      <Label
        text={day.initial}
        colour={day.isMarked ? colours.onAccent : unmarkedTextColour}
        fontSize={metrics.fontSizes.day}
      />
    </FlexWidget>
  );
}

export function Week({ weekDays, colours }) {
  return (
    <FlexWidget
      style={{ flexDirection: 'row', flexGap: metrics.dayGap, marginTop: metrics.badgeInset }}
    >
      {weekDays.map((day, index) => (
        <WeekDay key={index} day={day} colours={colours} />
      ))}
    </FlexWidget>
  );
}
