import {join} from 'node:path';
import QRCode from 'qrcode';
import {buffer} from 'node:stream/consumers';
import {POSTER_TEXTS} from '../texts/poster';
import {QR_OPTIONS, type PostedCode} from './door-codes';

const CM = 72 / 2.54;
const PAGE_WIDTH = 21 * CM;
const MARGIN = 1.5 * CM;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const HEADER_HEIGHT = 6.4 * CM;
const CODE_WIDTH = 14.5 * CM;
/** Leaves the code its quiet zone of four modules on every side. */
const CODE_TOP = HEADER_HEIGHT + 2.2 * CM;
const INK = '#16181b';
const LIME = '#bcdc64';

function drawTitle(page: PDFKit.PDFDocument, title: string): void {
  page.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT).fill(LIME);
  const block = {width: TEXT_WIDTH, align: 'center'} as const;
  const heightAt = (size: number): number =>
    page.fontSize(size).heightOfString(title, block);
  const size =
    [54, 44, 34, 26].find(each => heightAt(each) <= HEADER_HEIGHT - 2 * CM) ??
    20;
  page
    .fill(INK)
    .text(title, MARGIN, (HEADER_HEIGHT - heightAt(size)) / 2, block);
}

/** One path of vector squares: sharp at any resolution, with no seams between modules. */
function drawCode(page: PDFKit.PDFDocument, payload: string): void {
  const {size, data} = QRCode.create(payload, QR_OPTIONS).modules;
  page
    .save()
    .translate((PAGE_WIDTH - CODE_WIDTH) / 2, CODE_TOP)
    .scale(CODE_WIDTH / size);
  data.forEach((dark, index) => {
    if (dark) {
      page.rect(index % size, Math.floor(index / size), 1, 1);
    }
  });
  page.fill('black').restore();
}

/** An A4 page in both languages. */
export async function drawPoster(
  {payload, branchName}: PostedCode,
  assetsDir: string,
): Promise<Buffer> {
  // Loaded on first use: most runs of the server never print.
  const {default: PDFDocument} = await import('pdfkit');
  const font = (weight: string): string =>
    join(assetsDir, 'fonts', `Onest-${weight}.ttf`);
  const texts = [POSTER_TEXTS.kk, POSTER_TEXTS.ru];
  const title = branchName ?? texts.map(text => text.clubWide).join('\n');
  const page = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: font('SemiBold'),
    info: {Title: title},
  });

  drawTitle(page, title);
  drawCode(page, payload);
  page
    .font(font('Regular'))
    .fontSize(20)
    .fill(INK)
    .text(
      texts
        .map(text => (branchName ? text.scan : text.scanAndChoose))
        .join('\n'),
      MARGIN,
      CODE_TOP + CODE_WIDTH + 2.3 * CM,
      {width: TEXT_WIDTH, align: 'center', lineGap: 10},
    );
  page.end();
  return buffer(page);
}
