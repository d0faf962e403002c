// Preloaded into a server under test, so that the product needs no test switch:
// `Date` runs ahead by the milliseconds written in the file CLOCK_SHIFT_FILE.
import {readFileSync} from 'node:fs';

const TrueDate = Date;

globalThis.Date = class extends TrueDate {
  constructor(...parts) {
    super(...(parts.length > 0 ? parts : [Date.now()]));
  }

  static now() {
    const shift = readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8');
    return TrueDate.now() + Number(shift);
  }
};
