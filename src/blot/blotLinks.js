/** The `blotling://` links that open a blot. */
export const TODAY_LINK = 'blotling://today';
