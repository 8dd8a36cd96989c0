/** Each holds a white icon at a contrast of 4.5 or more. */
export const PROJECT_COLORS = {
  Blue: '#2563EB',
  Violet: '#7C3AED',
  Pink: '#DB2777',
  Red: '#DC2626',
  Amber: '#B45309',
  Olive: '#4D7C0F',
  Green: '#047857',
  Teal: '#0E7490',
  Indigo: '#4338CA',
  Plum: '#A21CAF',
  Brown: '#7C4A2D',
  Slate: '#475569',
} as const;

/** The stored icon key, and what a screen reader calls it. */
export const PROJECT_ICON_NAMES = {
  folder: 'Folder',
  rocket: 'Rocket',
  briefcase: 'Briefcase',
  'graduation-cap': 'Graduation cap',
  'book-open': 'Book',
  'pen-line': 'Pen',
  code: 'Code',
  palette: 'Palette',
  music: 'Music',
  camera: 'Camera',
  hammer: 'Hammer',
  house: 'House',
  plane: 'Plane',
  'party-popper': 'Party',
  heart: 'Heart',
  dumbbell: 'Dumbbell',
  wallet: 'Wallet',
  sprout: 'Sprout',
} as const;

export type ProjectIconKey = keyof typeof PROJECT_ICON_NAMES;

export const DEFAULT_PROJECT_LOOK = {
  icon: 'folder',
  color: PROJECT_COLORS.Blue,
} as const;
