import {CLUB_WIDE, writeDoorCode} from '@boxing-club/contract/door-code';
import QRCode from 'qrcode';
import {findBranch} from '../branches/branches';
import {readClubValue, writeClubValue} from '../database/club-values';
import type {Db} from '../database/store';
import {found} from '../errors/refusal';
import {newSecret} from '../secrets';

export interface PostedCode {
  target: string;
  payload: string;
  /** Null for the club-wide code. */
  branchName: string | null;
}

/** Medium correction keeps a payload in 29 modules a side, which cheap cameras can focus on. */
export const QR_OPTIONS = {errorCorrectionLevel: 'M'} as const;

export const clubSecret = async (db: Db): Promise<string> =>
  found(await readClubValue(db, 'clubSecret'));

export async function postedCode(db: Db, target: string): Promise<PostedCode> {
  const branch =
    target === CLUB_WIDE ? null : found(await findBranch(db, target));
  const secret = branch?.qrSecret ?? (await clubSecret(db));
  return {
    target,
    payload: writeDoorCode({target, secret}),
    branchName: branch?.name ?? null,
  };
}

export async function rotateCode(db: Db, target: string): Promise<PostedCode> {
  if (target === CLUB_WIDE) {
    await writeClubValue(db, 'clubSecret', newSecret());
  } else {
    await db
      .updateTable('branches')
      .set({qrSecret: newSecret()})
      .where('id', '=', target)
      .execute();
  }
  return postedCode(db, target);
}

export const codeImage = (payload: string): Promise<string> =>
  QRCode.toDataURL(payload, {...QR_OPTIONS, scale: 12});
