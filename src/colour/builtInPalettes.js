/** The base colours and the themed inks, in the shape of a stored palette. */
import { BASE_COLOURS } from './baseColours';
import { THEMED_INKS } from './themedInks';

export const BASE_PALETTE = {
  id: null,
  name: 'Base colours',
  colours: BASE_COLOURS.map(({ hex }) => hex),
  themed: false,
};

export const THEMED_PALETTES = THEMED_INKS.map(({ id, name, inks }) => ({
  id,
  name,
  colours: Object.values(inks),
  themed: true,
}));
