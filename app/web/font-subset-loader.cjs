// Turns the phones' font files into small web fonts.
const subsetFont = require('subset-font');

const range = (first, last) =>
  String.fromCodePoint(
    ...Array.from({length: last - first + 1}, (_, index) => first + index),
  );

const LATIN = range(0x20, 0x7e);
const RUSSIAN = `${range(0x410, 0x44f)}Ёё`;
const KAZAKH = 'ӘәҒғҚқҢңӨөҰұҮүҺһІі₸';
const MARKS = '\u00a0«»·–—…№•’';

module.exports = font =>
  subsetFont(font, LATIN + RUSSIAN + KAZAKH + MARKS, {targetFormat: 'woff2'});
module.exports.raw = true;
