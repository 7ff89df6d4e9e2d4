/** The Android widget's view, small and medium. */
import { FlexWidget, OverlapWidget, TextWidget } from 'react-native-android-widget';
import { Label, Page, Paper, Title, Week } from './AndroidWidgetParts';
import { WIDGET_COLOURS, WIDGET_METRICS as metrics } from './widgetStyle';

/** As in app.json. Both are resizable, so the size selects the layout and the name does not. */
export const ANDROID_WIDGET_NAMES = ['SmallBlotWidget', 'MediumBlotWidget'];

// In density-independent pixels.
const FOOTER_HEIGHT = 26;
const MIN_MEDIUM_WIDTH = 250;
const MIN_CAPTION_HEIGHT = 150;
const MIN_WEEK_HEIGHT = 130;

const MIN_MEDIUM_ASPECT_RATIO = 1.25;
const MAX_TALL_ASPECT_RATIO = 0.92;

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' };
const { fontSizes } = metrics;

function SmallLayout({ entry, colours, width, height }) {
  const inset = 2 * metrics.padding;
  const badgeStyle = {
    paddingHorizontal: metrics.badgePadding.horizontal,
    paddingVertical: metrics.badgePadding.vertical,
    borderRadius: fontSizes.badge,
    backgroundColor: colours.surface,
  };
  return (
    <OverlapWidget style={FILL_PARENT}>
      <Page entry={entry} colours={colours} width={width - inset} height={height - inset} />
      <FlexWidget
        style={{ ...FILL_PARENT, justifyContent: 'flex-end', padding: metrics.badgeInset }}
      >
        <Title
          text={entry.title}
          colour={colours.text}
          fontSize={fontSizes.badge}
          style={badgeStyle}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

/** Most portrait launchers have tall cells, which leave room for the number under the page. */
function TallLayout({ entry, colours, width, height }) {
  const pageWidth = width - 2 * metrics.padding;
  const pageHeight = height - 2 * metrics.padding - FOOTER_HEIGHT;
  return (
    <FlexWidget style={{ ...FILL_PARENT, alignItems: 'center', justifyContent: 'space-between' }}>
      <Page entry={entry} colours={colours} width={pageWidth} height={pageHeight} />
      <Title text={entry.title} colour={colours.text} fontSize={fontSizes.footer} />
    </FlexWidget>
  );
}

function MediumLayout({ entry, colours, width, height }) {
  const { left, vertical } = metrics.detailsPadding;
  const pageHeight = height - 2 * metrics.padding;
  const sharedWidth = width - 2 * metrics.padding - left;
  const weekWidth = entry.weekDays.length * (metrics.daySize + metrics.dayGap);
  const pageWidth = Math.min(pageHeight, sharedWidth - weekWidth);
  return (
    <FlexWidget style={{ ...FILL_PARENT, flexDirection: 'row' }}>
      <Page entry={entry} colours={colours} width={pageWidth} height={pageHeight} />
      <FlexWidget style={{ ...FILL_PARENT, paddingLeft: left, paddingVertical: vertical }}>
        <Label
          text={entry.heading.toUpperCase()}
          colour={colours.accentText}
          fontSize={fontSizes.heading}
          style={{ letterSpacing: metrics.headingLetterSpacing }}
        />
        <Title text={entry.title} colour={colours.text} fontSize={fontSizes.title} />
        {height >= MIN_CAPTION_HEIGHT && (
          <Label
            text={entry.caption}
            colour={colours.secondaryText}
            fontSize={fontSizes.body}
            style={{ fontFamily: 'Inter_400Regular' }}
          />
        )}
        <FlexWidget style={{ flex: 1 }} />
        <Label text={entry.streakText} colour={colours.text} fontSize={fontSizes.body} />
        {height >= MIN_WEEK_HEIGHT && <Week weekDays={entry.weekDays} colours={colours} />}
      </FlexWidget>
    </FlexWidget>
  );
}

function UndatedLayout({ entry, colours }) {
  return (
    <Paper colours={colours}>
      <Title text={entry.title} colour={colours.ink} fontSize={fontSizes.undatedTitle} />
      <TextWidget
        text={entry.caption}
        style={{
          color: colours.onPaper,
          fontSize: fontSizes.heading,
          fontFamily: 'Inter_400Regular',
          textAlign: 'center',
          paddingHorizontal: metrics.padding,
        }}
      />
    </Paper>
  );
}

function Content(props) {
  const { entry, width, height } = props;
  const aspectRatio = width / height;
  if (!entry.imageUri) return <UndatedLayout {...props} />;
  if (aspectRatio <= MAX_TALL_ASPECT_RATIO) return <TallLayout {...props} />;
  const isMedium = width >= MIN_MEDIUM_WIDTH && aspectRatio >= MIN_MEDIUM_ASPECT_RATIO;
  return isMedium ? <MediumLayout {...props} /> : <SmallLayout {...props} />;
}

function BlotWidget(props) {
  const { entry, colours } = props;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={entry.accessibilityLabel}
      style={{
        ...FILL_PARENT,
        padding: metrics.padding,
        borderRadius: metrics.cornerRadius,
        backgroundColor: colours.surface,
      }}
    >
      <Content {...props} />
    </FlexWidget>
  );
}

/** Returns both themes; the launcher shows the one that matches the system. */
export function renderAndroidWidget(entry, { width, height }) {
  const renderTheme = (colours) => (
    <BlotWidget entry={entry} colours={colours} width={width} height={height} />
  );
  return { light: renderTheme(WIDGET_COLOURS.light), dark: renderTheme(WIDGET_COLOURS.dark) };
}
