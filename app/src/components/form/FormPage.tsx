import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {FormProvider, type FieldValues, type Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {refusalIn} from '../../services/api';
import {ErrorNote, FailureNote} from '../ErrorNote';
import {ConfirmSheet} from '../ConfirmButton';
import {InnerPage} from '../InnerPage';
import {ServerButton} from '../ServerButton';
import {flashNotice} from '../toasts';
import {SubmitForm} from './fields';
import type {ClubForm, Save} from './useClubForm';

interface Props<Typed extends FieldValues, Clean, Saved> {
  title: string;
  form: ClubForm<Typed, Clean>;
  save: Save<Clean, Saved>;
  /** In place of going back. To take another entry, mount the form anew with a `key`. */
  onSaved?: (saved: Saved) => void;
  saveLabel?: string;
  children: ReactNode;
  /** Buttons under Save. */
  actions?: ReactNode;
}

/**
 * A form's screen. It goes back once saved, keeps what was typed when saving
 * fails, and asks before unsaved changes are left behind.
 */
export function FormPage<Typed extends FieldValues, Clean, Saved>({
  title,
  form,
  save,
  onSaved,
  saveLabel,
  children,
  actions,
}: Props<Typed, Clean, Saved>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const {isDirty, errors} = form.formState;
  const saving = useMutation({
    mutationFn: (clean: Clean) => form.saveWith(save, clean),
    onError: error => {
      const {field = '', problem} = refusalIn(error) ?? {};
      // A form may edit one item of the list that it sends: `slots.3.startTime`.
      const own = [field, field.split('.').at(-1)].find(
        name => name && form.getValues(name as Path<Typed>) !== undefined,
      );
      if (own) {
        form.setError(own as Path<Typed>, {message: problem});
      }
    },
  });

  const submit = form.handleSubmit(clean => {
    if (!saving.isPending) {
      saving.mutate(clean);
    }
  });

  usePreventRemove(isDirty && !saving.isSuccess, ({data}) =>
    setLeaving(data.action),
  );
  // An effect, so that the guard above is down before the screen is left.
  const leaveSaved = useEffectEvent(() => {
    if (onSaved) {
      onSaved(saving.data as Saved);
    } else if (navigation.canGoBack()) {
      flashNotice(t('common.saved'));
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (saving.isSuccess) {
      leaveSaved();
    }
  }, [saving.isSuccess]);

  return (
    <InnerPage
      title={title}
      actions={
        <>
          {Object.keys(errors).length > 0 ? (
            <ErrorNote text={t('form.checkFields')} />
          ) : (
            <FailureNote error={saving.error} />
          )}
          <ServerButton
            label={saveLabel ?? t('common.save')}
            busy={saving.isPending}
            onPress={submit}
          />
          {actions}
        </>
      }>
      <FormProvider {...form}>
        <SubmitForm value={submit}>{children}</SubmitForm>
      </FormProvider>
      {leaving && (
        <ConfirmSheet
          title={t('form.leaveTitle')}
          warning={t('form.leaveWarning')}
          confirmLabel={t('form.leave')}
          onConfirm={async () => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </InnerPage>
  );
}
