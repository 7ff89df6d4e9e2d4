/** Renders the widget as its platform does while the app is closed. Needs mockWidgetPackages.js. */
import { runInNewContext } from 'node:vm';
import { AppRegistry, Platform } from 'react-native';
import { registerWidgetTask } from '../../../src/native/registerWidgetTask';
import { widgetSystem } from './mockWidgetPackages';

const IOS_FAMILIES = { small: 'systemSmall', medium: 'systemMedium' };
const IOS_VIEW_NAMES = ['Circle', 'HStack', 'Image', 'Spacer', 'Text', 'VStack', 'ZStack'];
const ANDROID_SIZES = { small: { width: 150, height: 150 }, medium: { width: 320, height: 170 } };

function listNodes(node) {
  const children = [node.children ?? node.props.children].flat(Infinity);
  return [node, ...children.filter((child) => child?.props).flatMap(listNodes)];
}

/** The extension evaluates the layout in a context whose only globals are views and modifiers. */
function evaluateIosLayout() {
  const createNode = (type, props) => ({ type, props });
  return runInNewContext(`(${widgetSystem.layout})`, {
    ...require('@expo/ui/swift-ui/modifiers'),
    ...Object.fromEntries(IOS_VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
}

function readIosWidget({ size, theme, widgetRenderingMode = 'fullColor' }) {
  const entry = widgetSystem.timeline.findLast(({ date }) => date <= new Date());
  const root = evaluateIosLayout()(entry?.props ?? {}, {
    date: new Date(entry?.date.getTime()),
    widgetFamily: IOS_FAMILIES[size],
    colorScheme: theme,
    widgetRenderingMode,
  });
  const nodes = listNodes(root);
  const findModifier = (type) => root.props.modifiers.find(({ $type }) => $type === type);
  return {
    texts: nodes.filter(({ type }) => type === 'Text').map(({ props }) => props.children),
    imageUri: nodes.find(({ props }) => props.uiImage)?.props.uiImage,
    url: findModifier('widgetURL')?.url,
    backgroundColour: findModifier('containerBackground').style.color,
  };
}

/** Returns what the Android widget last drew. */
export function readDrawnAndroidWidget(theme = 'light') {
  const root = widgetSystem.drawnThemes[theme];
  const nodes = listNodes(root);
  return {
    texts: nodes.filter(({ type }) => type === 'TextWidget').map(({ props }) => props.text),
    imageUri: nodes.find(({ type }) => type === 'ImageWidget')?.props.image.uri,
    url: root.props.clickActionData.uri,
    backgroundColour: root.props.backgroundColor,
  };
}

/** `dimensions` is `{ width, height }` in density-independent pixels. */
export async function runAndroidWidgetTask(dimensions) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerWidgetTask();
  const [, getTask] = registerSpy.mock.lastCall;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetId: 1, ...dimensions });
}

/** Resolves to `{ texts, imageUri, url, backgroundColour }` at the current time. */
export async function readHomeScreen({ size = 'medium', theme = 'light', ...iosOptions } = {}) {
  if (Platform.OS === 'ios') return readIosWidget({ size, theme, ...iosOptions });
  await runAndroidWidgetTask(ANDROID_SIZES[size]);
  return readDrawnAndroidWidget(theme);
}
