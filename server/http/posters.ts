import type {PostedCode} from '../door-codes/door-codes';
import type {drawPoster} from '../door-codes/poster';
import {inThread} from '../threads';
import {takingTurns} from '../turns';

const inTurn = takingTurns({atOnce: 1, waiting: 11});
/** The last one drawn for each gym, so that a link which anyone may open costs next to nothing. */
const drawn = new Map<string, {content: string; pdf: Promise<Buffer>}>();

export function posterOf(
  code: PostedCode,
  address: string,
  assetsDir: string,
): Promise<Buffer> {
  const content = JSON.stringify([code, address]);
  const last = drawn.get(code.target);
  if (last?.content === content) {
    return last.pdf;
  }
  const pdf = inTurn(async () =>
    Buffer.from(
      await inThread<typeof drawPoster>(
        assetsDir,
        'poster',
        code,
        address,
        assetsDir,
      ),
    ),
  );
  drawn.set(code.target, {content, pdf});
  pdf.catch(() => drawn.delete(code.target));
  return pdf;
}
