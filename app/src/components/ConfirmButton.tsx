import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubText} from './ClubText';
import {FailureNote} from './ErrorNote';
import {PillButton, type PillButtonProps} from './PillButton';
import {ServerButton} from './ServerButton';
import {Sheet} from './Sheet';

export interface Question {
  title: string;
  /** The consequence: a text, or something richer. */
  warning: ReactNode;
  confirmLabel: string;
  /** The sheet stays open until this is done, and shows why if it fails. */
  onConfirm: () => Promise<unknown>;
}

interface SheetProps extends Question {
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  warning,
  confirmLabel,
  onConfirm,
  onClose,
}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const act = useMutation({mutationFn: onConfirm, onSuccess: onClose});
  return (
    <Sheet title={title} onClose={onClose}>
      {typeof warning === 'string' ? <ClubText>{warning}</ClubText> : warning}
      <FailureNote error={act.error} />
      <PillButton
        label={confirmLabel}
        busy={act.isPending}
        onPress={act.mutate}
      />
      <PillButton look="outline" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}

interface ButtonProps extends Omit<PillButtonProps, 'onPress'> {
  question: Question;
}

/** A button that asks before it changes something on the server. */
export function ConfirmButton({question, ...button}: ButtonProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ServerButton {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet {...question} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
