/** The fixed palette that every user has. */

export const BASE_COLOURS = [
  { name: 'Black', hex: '#171516' },
  { name: 'White', hex: '#ffffff' },
  { name: 'Grey', hex: '#8a8580' },
  { name: 'Brown', hex: '#7a4e2d' },
  { name: 'Red', hex: '#d9483b' },
  { name: 'Orange', hex: '#ee7f33' },
  { name: 'Yellow', hex: '#f4b731' },
  { name: 'Green', hex: '#2f7d55' },
  { name: 'Turquoise', hex: '#3fb0c2' },
  { name: 'Blue', hex: '#2f4f9e' },
  { name: 'Purple', hex: '#7b4a9b' },
  { name: 'Pink', hex: '#ee8fb0' },
];
