/**
 * Zoom and pan. A viewport is `{ zoom, centreX, centreY }`: the page point at the centre of the
 * view, so it holds across a change of layout. `viewSize` and view points are in dp.
 */
import { PAGE_CENTRE, PAGE_SIZE } from './constants';

const MAX_ZOOM = 8;
export const FITTED_VIEWPORT = { zoom: 1, centreX: PAGE_CENTRE, centreY: PAGE_CENTRE };

// A worklet can call only worklets, which those of interpolation.js are not.
function clamp(value, minValue, maxValue) {
  'worklet';
  return Math.min(Math.max(value, minValue), maxValue);
}

export function getDpPerPageUnit({ zoom }, viewSize) {
  'worklet';
  return (Math.min(viewSize.width, viewSize.height) * zoom) / PAGE_SIZE;
}

export function toPagePoint(viewPoint, viewport, viewSize) {
  'worklet';
  const scale = getDpPerPageUnit(viewport, viewSize);
  return {
    x: viewport.centreX + (viewPoint.x - viewSize.width / 2) / scale,
    y: viewport.centreY + (viewPoint.y - viewSize.height / 2) / scale,
  };
}

/** Returns the transform from page units to the view. */
export function getPageTransform(viewport, viewSize) {
  'worklet';
  const scale = getDpPerPageUnit(viewport, viewSize);
  return [
    { translateX: viewSize.width / 2 - viewport.centreX * scale },
    { translateY: viewSize.height / 2 - viewport.centreY * scale },
    { scale },
  ];
}

/** Keeps the page point that was under `startFocus` under `focus`, as far as the edges allow. */
export function applyPinch(startViewport, { startFocus, focus, scale }, viewSize) {
  'worklet';
  const zoom = clamp(startViewport.zoom * scale, 1, MAX_ZOOM);
  const anchor = toPagePoint(startFocus, startViewport, viewSize);
  const offset = toPagePoint(focus, { zoom, centreX: 0, centreY: 0 }, viewSize);
  const margin = PAGE_CENTRE / zoom;
  return {
    zoom,
    centreX: clamp(anchor.x - offset.x, margin, PAGE_SIZE - margin),
    centreY: clamp(anchor.y - offset.y, margin, PAGE_SIZE - margin),
  };
}

/** Returns the rectangle that the view shows, in page units. It can overhang the page. */
export function getVisibleRect(viewport, viewSize) {
  const scale = getDpPerPageUnit(viewport, viewSize);
  return {
    ...toPagePoint({ x: 0, y: 0 }, viewport, viewSize),
    width: viewSize.width / scale,
    height: viewSize.height / scale,
  };
}
