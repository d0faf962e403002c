const {light, dark, fixed} = require('./src/constants/palette.json');

const mapEntries = (object, change) =>
  Object.fromEntries(Object.entries(object).map(change));

const asVariables = colors =>
  mapEntries(colors, ([name, color]) => [`--${name}`, color]);

// Lengths are in px and text in rem, so that a browser's larger text grows
// only the text, as a phone's does.
const STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 11, 12, 14, 16, 20, 24];

module.exports = {
  content: ['./App.tsx', './src/**/*.tsx', '!./src/**/*.test.tsx'],
  presets: [require('nativewind/preset')],
  // Words of the source that only look like classes.
  blocklist: ['filter', 'fixed', 'outline'],
  corePlugins: {preflight: false},
  theme: {
    colors: {
      ...mapEntries(light, ([name]) => [name, `var(--${name})`]),
      ...fixed,
      transparent: 'transparent',
    },
    spacing: Object.fromEntries(STEPS.map(step => [step, `${step * 4}px`])),
    borderRadius: {field: '16px', card: '24px', panel: '32px', full: '9999px'},
    fontFamily: {
      regular: ['Onest-Regular', 'sans-serif'],
      strong: ['Onest-SemiBold', 'sans-serif'],
    },
    extend: {maxWidth: {column: '450px'}},
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': asVariables(light),
        '@media (prefers-color-scheme: dark)': {':root': asVariables(dark)},
      }),
  ],
};
