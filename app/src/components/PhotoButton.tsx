import {MAX_PHOTO_BYTES} from '@boxing-club/contract/club-rules';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {pickPhoto} from '../device/photoPicker';
import {AddButton} from './AddButton';
import {ErrorNote, FailureNote} from './ErrorNote';

interface Props {
  label: string;
  upload: (form: FormData) => Promise<unknown>;
}

/** Picks a photo and sends it. One that is too large is never sent. */
export function PhotoButton({label, upload}: Props): ReactNode {
  const {t} = useTranslation();
  const sending = useMutation({mutationFn: upload});
  const picking = useMutation({
    mutationFn: async (): Promise<'too_large' | null> => {
      sending.reset();
      const photo = await pickPhoto();
      if (photo && (photo.bytes ?? 0) > MAX_PHOTO_BYTES) {
        return 'too_large';
      }
      if (photo) {
        sending.mutate(photo.form);
      }
      return null;
    },
  });
  return (
    <>
      <AddButton
        label={label}
        busy={sending.isPending}
        onPress={picking.mutate}
      />
      {picking.data ? (
        <ErrorNote text={t(`reason.${picking.data}`)} />
      ) : (
        <FailureNote error={sending.error ?? picking.error} />
      )}
    </>
  );
}
