// Adds what a browser needs to install the app: the manifest, and icons drawn
// from the logo.
const sharp = require('sharp');
const {Compilation, sources} = require('webpack');
const {fixed, light} = require('../src/constants/palette.json');
const {appName} = require('../translations/ru/common.json');

const LOGO = require.resolve('../src/assets/logo.svg');
const SIZES = [192, 512];

/** Fills the square, and keeps the glove inside the circle that any mask spares. */
function drawIcon(size) {
  const margin = Math.round(size / 10);
  return sharp(LOGO, {density: 72 * (size / 48)})
    .resize(size - 2 * margin)
    .flatten({background: fixed.lime})
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: fixed.lime,
    })
    .png({palette: true})
    .toBuffer();
}

const MANIFEST = {
  id: '/app/',
  name: appName,
  short_name: appName,
  lang: 'ru',
  start_url: './',
  scope: './',
  display: 'standalone',
  background_color: light.page,
  theme_color: light.panel,
  icons: ['any', 'maskable'].flatMap(purpose =>
    SIZES.map(size => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
};

module.exports = function manifestPlugin(compiler) {
  const {name} = manifestPlugin;
  compiler.hooks.thisCompilation.tap(name, compilation => {
    const add = (file, content) =>
      compilation.emitAsset(file, new sources.RawSource(content));
    compilation.hooks.processAssets.tapPromise(
      {name, stage: Compilation.PROCESS_ASSETS_STAGE_ADDITIONAL},
      async () => {
        add('manifest.webmanifest', JSON.stringify(MANIFEST));
        for (const size of SIZES) {
          add(`icon-${size}.png`, await drawIcon(size));
        }
      },
    );
  });
};
