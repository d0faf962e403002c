import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {FormProvider, type FieldValues, type Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {refusalIn} from '../../services/api';
import {ErrorNote, FailureNote} from '../ErrorNote';
import {ConfirmSheet} from '../ConfirmButton';
import {InnerPage} from '../InnerPage';
import {ServerButton} from '../ServerButton';
import {flashNotice} from '../toasts';
import type {ClubForm} from './useClubForm';

interface Props<Typed extends FieldValues, Clean> {
  title: string;
  form: ClubForm<Typed, Clean>;
  save: (clean: Clean) => Promise<unknown>;
  saveLabel?: string;
  children: ReactNode;
  /** Buttons under Save. */
  actions?: ReactNode;
}

/**
 * A form's screen. It goes back once saved, keeps what was typed when saving
 * fails, and asks before unsaved changes are left behind.
 */
export function FormPage<Typed extends FieldValues, Clean>({
  title,
  form,
  save,
  saveLabel,
  children,
  actions,
}: Props<Typed, Clean>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const {isDirty, errors} = form.formState;
  const saving = useMutation({
    mutationFn: save,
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

  usePreventRemove(isDirty && !saving.isSuccess, ({data}) =>
    setLeaving(data.action),
  );
  useEffect(() => {
    if (saving.isSuccess && navigation.canGoBack()) {
      flashNotice(t('common.saved'));
      navigation.goBack();
    }
  }, [saving.isSuccess, navigation, t]);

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
            onPress={form.handleSubmit(clean => saving.mutate(clean))}
          />
          {actions}
        </>
      }>
      <FormProvider {...form}>{children}</FormProvider>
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
