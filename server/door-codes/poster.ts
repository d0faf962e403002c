import {join} from 'node:path';
import QRCode from 'qrcode';
import {buffer} from 'node:stream/consumers';
import {POSTER_TEXTS} from '../texts/poster';
import {QR_OPTIONS, type PostedCode} from './door-codes';

const CM = 72 / 2.54;
const PAGE_WIDTH = 21 * CM;
const PAGE_HEIGHT = 29.7 * CM;
const MARGIN = 1.5 * CM;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const HEADER_HEIGHT = 4.6 * CM;
const CODE_WIDTH = 13.5 * CM;
/** Four modules of white on every side of the code. */
const QUIET_ZONE = 1.9 * CM;
const CODE_TOP = HEADER_HEIGHT + QUIET_ZONE;
const STEPS_TOP = CODE_TOP + CODE_WIDTH + QUIET_ZONE;
const COLUMN_GAP = CM;
const FOOTER_HEIGHT = 2.6 * CM;
const INK = '#16181b';
const LIME = '#bcdc64';

/** A lime band across the page, with its words as large as they fit. */
function drawBand(
  page: PDFKit.PDFDocument,
  words: string,
  top: number,
  height: number,
): void {
  page.rect(0, top, PAGE_WIDTH, height).fill(LIME);
  const block = {width: TEXT_WIDTH, align: 'center'} as const;
  const heightAt = (size: number): number =>
    page.fontSize(size).heightOfString(words, block);
  const size =
    [54, 44, 34, 26, 20].find(each => heightAt(each) <= height - CM) ?? 14;
  page
    .fill(INK)
    .text(words, MARGIN, top + (height - heightAt(size)) / 2, block);
}

function drawSteps(
  page: PDFKit.PDFDocument,
  steps: string[],
  column: number,
): void {
  const width = (TEXT_WIDTH - COLUMN_GAP) / 2;
  const left = MARGIN + column * (width + COLUMN_GAP);
  page.fontSize(14).fill(INK).list(steps, left, STEPS_TOP, {
    listType: 'numbered',
    width,
    textIndent: 20,
    paragraphGap: 5,
  });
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

/**
 * An A4 page in both languages. The club's web address is in words: a second
 * code would compete with the first for the camera.
 */
export async function drawPoster(
  {payload, branchName}: PostedCode,
  address: string,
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

  drawBand(page, title, 0, HEADER_HEIGHT);
  drawBand(page, address, PAGE_HEIGHT - FOOTER_HEIGHT, FOOTER_HEIGHT);
  drawCode(page, payload);
  page.font(font('Regular'));
  texts.forEach(({open, signIn, scan, scanAndChoose}, column) =>
    drawSteps(page, [open, signIn, branchName ? scan : scanAndChoose], column),
  );
  page.end();
  return buffer(page);
}
