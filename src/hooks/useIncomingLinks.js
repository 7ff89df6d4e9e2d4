/** Acts on widget links and reminder taps. Today calls it, as the root of the stack. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import { parseBlotLink } from '../blot/blotLinks';
import { isSameBlot } from '../blot/blotReference';
import { getBlotNumber } from '../blot/getBlotNumber';
import { getFutureBlotMessage } from '../blot/getFutureBlotMessage';
import { getTodayKey } from '../calendar/getTodayKey';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { useOpenBlot } from './useOpenBlot';

/** A Canvas that cannot save stays open. Its user should not land on the linked blot much later. */
const PENDING_LINK_TIMEOUT_MS = 10_000;

// The launch URL never changes, and Today mounts again after the error boundary resets.
const launchedRuntimes = new WeakSet();

/** Calls `onUrl` for the URL that launched the app, or null, and then for each later one. */
function useUrlListener(onUrl) {
  const runtime = useRuntime();
  const handleUrl = useEffectEvent(onUrl);

  useEffect(() => {
    async function handleLaunchUrl() {
      launchedRuntimes.add(runtime);
      handleUrl(await Linking.getInitialURL());
    }
    if (!launchedRuntimes.has(runtime)) handleLaunchUrl();
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [runtime]);
}

export function useIncomingLinks() {
  const navigation = useNavigation();
  const displayToast = useDisplayToast();
  const { services, drawingStore } = useRuntime();
  const { openBlot } = useOpenBlot();
  const pendingLinkRef = useRef(null);

  function isCanvasOfBlot({ name, params }, blot) {
    if (name !== 'Canvas') return false;
    const canvasBlot = params.blot ?? drawingStore.getSummary(params.drawingId);
    return Boolean(canvasBlot) && isSameBlot(canvasBlot, blot);
  }

  function closeScreensAbove(routeIndex) {
    const screenCount = navigation.getState().index - routeIndex;
    if (screenCount > 0) navigation.dispatch(StackActions.pop(screenCount));
  }

  function openLinkedBlot(blot) {
    const { routes } = navigation.getState();
    const canvasIndex = routes.findIndex((route) => isCanvasOfBlot(route, blot));
    if (canvasIndex >= 0) {
      closeScreensAbove(canvasIndex);
    } else if (routes.length === 1) {
      openBlot(blot);
    } else {
      // Another blot's Canvas saves as it closes, so the link waits until Today has the focus.
      pendingLinkRef.current = { blot, expiresAtMs: Date.now() + PENDING_LINK_TIMEOUT_MS };
      closeScreensAbove(0);
    }
  }

  useUrlListener((url) => {
    const todayNumber = getBlotNumber(getTodayKey());
    const blot = url && parseBlotLink(url, todayNumber);
    if (!blot) return;
    const refusalMessage = blot.errorCode
      ? "That link doesn't lead to a blot."
      : getFutureBlotMessage(blot, todayNumber);
    if (refusalMessage) displayToast(refusalMessage);
    else openLinkedBlot(blot);
  });

  const handleFocus = useEffectEvent(() => {
    const pendingLink = pendingLinkRef.current;
    pendingLinkRef.current = null;
    if (pendingLink && Date.now() < pendingLink.expiresAtMs) openBlot(pendingLink.blot);
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  const handleReminderTap = useEffectEvent(() => closeScreensAbove(0));
  useEffect(() => services.reminders.addTapListener(() => handleReminderTap()), [services]);
}
