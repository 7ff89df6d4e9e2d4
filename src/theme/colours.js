/** Colour tokens for the dark and light themes. Every text token reaches 4.5:1 on every ground. */
import { PAPER_COLOUR } from '../drawing/constants';

const fixedColours = {
  accent: '#be9055',
  onAccent: '#0f0d0e',
  paper: PAPER_COLOUR,
  onPaper: '#171516',
  scrim: 'rgba(15, 13, 14, 0.6)',
  switchThumb: '#ffffff',
};

export const THEME_COLOURS = {
  dark: {
    ...fixedColours,
    background: '#171516',
    deepBackground: '#0f0d0e',
    surface: '#262022',
    raisedSurface: '#302a2c',
    border: '#332d2f',
    strongBorder: '#3e3638',
    track: '#5a5153',
    text: '#ffffff',
    secondaryText: '#a0978e',
    accentText: '#be9055',
    accentTint: '#332a26',
    error: '#f87171',
    onError: '#0f0d0e',
    success: '#10b981',
    blue: '#60a5fa',
    purple: '#c084fc',
    pink: '#f9a8d4',
  },
  light: {
    ...fixedColours,
    background: '#f8fafc',
    deepBackground: '#f1f5f9',
    surface: '#ffffff',
    raisedSurface: '#ffffff',
    border: '#e2e8f0',
    strongBorder: '#e2e8f0',
    track: '#c3ccd8',
    text: '#171516',
    secondaryText: '#6b6560',
    accentText: '#86602a',
    accentTint: '#f7f1e9',
    error: '#b91c1c',
    onError: '#ffffff',
    success: '#047857',
    blue: '#1d4ed8',
    purple: '#7e22ce',
    pink: '#a3267a',
  },
};
