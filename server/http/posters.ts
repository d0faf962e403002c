// Drawing a code takes as long as dozens of scans, so it is done in a thread.
import type {PostedCode, codeImage} from '../door-codes/door-codes';
import type {drawPoster} from '../door-codes/poster';
import {inThread} from '../threads';
import {takingTurns} from '../turns';

const inTurn = takingTurns({atOnce: 1, waiting: 11});

/** Keeps each gym's last drawing, so that a link which anyone may open costs next to nothing. */
function keepingTheLast<Rest extends string[], Drawing>(
  draw: (code: PostedCode, ...rest: Rest) => Promise<Drawing>,
): typeof draw {
  const kept = new Map<string, {content: string; drawing: Promise<Drawing>}>();
  return (code, ...rest) => {
    const content = JSON.stringify([code, rest]);
    const last = kept.get(code.target);
    if (last?.content === content) {
      return last.drawing;
    }
    const drawing = inTurn(() => draw(code, ...rest));
    kept.set(code.target, {content, drawing});
    drawing.catch(() => kept.delete(code.target));
    return drawing;
  };
}

export const posterOf = keepingTheLast(
  async (code, address: string, assetsDir: string) =>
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

export const codeImageOf = keepingTheLast((code, assetsDir: string) =>
  inThread<typeof codeImage>(assetsDir, 'code-image', code.payload),
);
