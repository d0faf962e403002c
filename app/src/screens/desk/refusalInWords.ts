import type {DoorRefusalRow} from '@boxing-club/contract/subjects/desk';
import {t} from 'i18next';
import {factLine} from '../../text/phrases';

/** A rescan reaches the desk only when it is flagged. */
export const refusalInWords = ({reason, detail}: DoorRefusalRow): string =>
  reason === 'already_checked_in'
    ? t('desk.lateRescan')
    : factLine(t(`reason.${reason}`), detail && t(`desk.noPass.${detail}`));
