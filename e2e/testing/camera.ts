// Chromium's camera, showing pictures of our choice.
import {mkdtempSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import QRCode from 'qrcode';
import sharp, {type SharpOptions} from 'sharp';
import {QUIET_FLAGS} from './chromium';

const [WIDTH, HEIGHT] = [640, 480];

export function createCamera() {
  const folder = mkdtempSync(join(tmpdir(), 'club-camera-'));
  const file = join(folder, 'view.y4m');

  /** One grey frame of raw video. It shows from the next time the camera opens. */
  async function showPicture(picture: Buffer | SharpOptions) {
    const light = await sharp(picture as Buffer)
      .flatten({background: 'white'})
      .resize(WIDTH, HEIGHT, {fit: 'contain', background: '#888'})
      .greyscale()
      .raw()
      .toBuffer();
    const header = Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`,
    );
    writeFileSync(
      `${file}.draft`,
      Buffer.concat([header, light, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]),
    );
    renameSync(`${file}.draft`, file);
  }

  return {
    launchOptions: {
      executablePath: process.env.CHROME_PATH,
      args: [
        ...QUIET_FLAGS,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${file}`,
      ],
    },
    showPicture,
    showCode: async (text: string) =>
      showPicture(await QRCode.toBuffer(text, {scale: 8, margin: 24})),
    showNothing: () =>
      showPicture({
        create: {width: 8, height: 8, channels: 3, background: '#555'},
      }),
    remove: () => rmSync(folder, {recursive: true, force: true}),
  };
}
