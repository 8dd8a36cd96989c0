import { COLORS, type ColorName } from '../../src/constants/colors';

export const APP_CATALOG = 'ios/Furrow/Images.xcassets';
export const WIDGET_CATALOG = 'ios/FurrowWidgets/Colors.xcassets';

export const WIDGET_COLORS: ColorName[] = [
  'card',
  'header',
  'accent',
  'tint',
  'onTint',
  'text',
  'muted',
];

/** The pictures that are drawn from assets/icon.svg. */
export const PICTURES = [
  { path: 'AppIcon.appiconset/icon.png', pixels: 1024, isRounded: false },
  { path: 'mark.imageset/mark@2x.png', pixels: 192, isRounded: true },
  { path: 'mark.imageset/mark@3x.png', pixels: 288, isRounded: true },
];

const idiom = 'universal';

function srgb(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    'color-space': 'srgb',
    components: { alpha: '1.000', red, green, blue },
  };
}

const colorSet = (name: ColorName): object => ({
  colors: [
    { idiom, color: srgb(COLORS.light[name]) },
    {
      idiom,
      appearances: [{ appearance: 'luminosity', value: 'dark' }],
      color: srgb(COLORS.dark[name]),
    },
  ],
});

const FOLDERS: Record<string, object> = {
  [APP_CATALOG]: {},
  [`${APP_CATALOG}/AppIcon.appiconset`]: {
    images: [
      { idiom, platform: 'ios', size: '1024x1024', filename: 'icon.png' },
    ],
  },
  [`${APP_CATALOG}/mark.imageset`]: {
    images: ['2x', '3x'].map(scale => ({
      idiom,
      scale,
      filename: `mark@${scale}.png`,
    })),
  },
  [`${APP_CATALOG}/page.colorset`]: colorSet('page'),
  [WIDGET_CATALOG]: {},
  ...Object.fromEntries(
    WIDGET_COLORS.map(name => [
      `${WIDGET_CATALOG}/${name}.colorset`,
      colorSet(name),
    ]),
  ),
};

/** Each Contents.json of the two asset catalogs. */
export const CATALOG_FILES = Object.entries(FOLDERS).map(
  ([folder, contents]) => ({
    path: `${folder}/Contents.json`,
    contents: { ...contents, info: { author: 'xcode', version: 1 } },
  }),
);
