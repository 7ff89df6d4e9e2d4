/** `boxShadow` values, which are the same in both themes. */
export const SHADOWS = {
  thumbnail: '0 1px 3px rgba(0, 0, 0, 0.22)',
  page: '0 1px 6px rgba(0, 0, 0, 0.16)',
  exportPreview: '0 1px 6px rgba(0, 0, 0, 0.2)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.25)',
  sheet: '0 -4px 24px rgba(0, 0, 0, 0.18)',
  paperOutline: 'inset 0 0 0 1px rgba(0, 0, 0, 0.08)',
};
