import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {ZXING_WASM_SHA256} from 'barcode-detector/ponyfill';

test('the wasm that we serve is the one that the detector was built for', () => {
  const wasm = readFileSync(
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  expect(createHash('sha256').update(wasm).digest('hex')).toBe(
    ZXING_WASM_SHA256,
  );
});
