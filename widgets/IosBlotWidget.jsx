/** The iOS widget's view, small and medium. */
import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only
 * its arguments, JavaScript's built-ins and the imports above, and no syntax that needs a Babel
 * helper. `props` is `{ entry, undatedEntry, timezoneOffset, metrics, themeColours }`.
 */
export function IosBlotWidget(props, environment) {
  'widget';

  // WidgetKit's placeholder has no props.
  if (!props.entry) return <ZStack modifiers={[containerBackground('clear', 'widget')]} />;

  const { metrics } = props;
  const { fontSizes } = metrics;
  const colours = props.themeColours[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  // An entry starts at an instant, which in another time zone is no longer midnight.
  const isInPlannedZone = environment.date.getTimezoneOffset() === props.timezoneOffset;
  const entry = isInPlannedZone ? props.entry : props.undatedEntry;
  // A tinted home screen keeps only alpha, so an opaque fill would hide the text on it.
  const isFullColour = environment.widgetRenderingMode === 'fullColor';
  const tintedFill = '#ffffff33';
  const getFill = (colour) => (isFullColour ? colour : tintedFill);
  const fillParent = (alignment) => frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });

  // Text applies its modifiers twice, so padding and backgrounds go on a stack around it.
  function renderText(text, colour, fontOptions, letterSpacing) {
    return (
      <Text
        modifiers={[
          font(fontOptions),
          foregroundStyle(colour),
          kerning(letterSpacing ?? 0),
          lineLimit(1),
          minimumScaleFactor(metrics.minTextScale),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderTitle(size, colour) {
    return renderText(entry.title, colour, { size, weight: 'semibold', design: 'serif' });
  }

  function renderPage() {
    return (
      <Image
        uiImage={entry.imageUri}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode('fullColor'),
          aspectRatio({ ratio: 1, contentMode: 'fit' }),
          clipShape('containerRelativeShape'),
        ]}
      />
    );
  }

  function renderSmallLayout() {
    // Tinted text is white, which does not show on paper, so the number goes under the page.
    if (!isFullColour) {
      return (
        <VStack spacing={metrics.badgePadding.vertical}>
          {renderPage()}
          {renderTitle(fontSizes.badge, colours.text)}
        </VStack>
      );
    }
    return (
      <ZStack alignment="bottomLeading">
        {renderPage()}
        <ZStack
          modifiers={[
            padding(metrics.badgePadding),
            background(colours.surface),
            clipShape('capsule'),
            padding({ all: metrics.badgeInset }),
          ]}
        >
          {renderTitle(fontSizes.badge, colours.text)}
        </ZStack>
      </ZStack>
    );
  }

  function renderWeekDay(day, index) {
    const unmarkedTextColour = day.isToday ? colours.text : colours.secondaryText;
    const textColour = day.isMarked ? colours.onAccent : unmarkedTextColour;
    const ringColour = day.isMarked || day.isToday ? colours.accent : colours.accentTint;
    return (
      <ZStack key={index} modifiers={[frame({ width: metrics.daySize, height: metrics.daySize })]}>
        {(isFullColour || day.isMarked) && (
          <Circle modifiers={[foregroundStyle(getFill(ringColour))]} />
        )}
        {isFullColour && !day.isMarked && (
          <Circle
            modifiers={[
              foregroundStyle(colours.accentTint),
              padding({ all: metrics.dayRingWidth }),
            ]}
          />
        )}
        {renderText(day.initial, textColour, { size: fontSizes.day, weight: 'semibold' })}
      </ZStack>
    );
  }

  function renderMediumLayout() {
    const { left, right, vertical } = metrics.detailsPadding;
    return (
      <HStack spacing={0}>
        {renderPage()}
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[fillParent('leading'), padding({ leading: left, trailing: right, vertical })]}
        >
          {renderText(
            entry.heading.toUpperCase(),
            colours.accentText,
            { size: fontSizes.heading, weight: 'semibold' },
            metrics.headingLetterSpacing,
          )}
          {renderTitle(fontSizes.title, colours.text)}
          {renderText(entry.caption, colours.secondaryText, { size: fontSizes.body })}
          <Spacer minLength={0} />
          {renderText(entry.streakText, colours.text, { size: fontSizes.body, weight: 'semibold' })}
          <HStack spacing={metrics.dayGap} modifiers={[padding({ top: metrics.badgeInset })]}>
            {entry.weekDays.map(renderWeekDay)}
          </HStack>
        </VStack>
      </HStack>
    );
  }

  function renderUndatedLayout() {
    return (
      <VStack
        spacing={metrics.dayGap}
        modifiers={[
          padding({ all: metrics.padding }),
          fillParent('center'),
          background(getFill(colours.paper)),
          clipShape('containerRelativeShape'),
        ]}
      >
        <Image systemName="drop.fill" size={metrics.dropSize} color={colours.ink} />
        {renderTitle(fontSizes.undatedTitle, colours.onPaper)}
        {renderText(entry.caption, colours.onPaper, { size: fontSizes.heading })}
      </VStack>
    );
  }

  const renderDatedLayout =
    environment.widgetFamily === 'systemSmall' ? renderSmallLayout : renderMediumLayout;
  return (
    <ZStack
      modifiers={[
        padding({ all: metrics.padding }),
        fillParent('center'),
        containerBackground(colours.surface, 'widget'),
        widgetURL(entry.url),
        accessibilityElement('ignore'),
        accessibilityLabel(entry.accessibilityLabel),
      ]}
    >
      {entry.imageUri ? renderDatedLayout() : renderUndatedLayout()}
    </ZStack>
  );
}
