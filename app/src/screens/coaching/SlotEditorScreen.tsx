import {
  SlotInput,
  type CoachDetail,
  type CoachSlot,
} from '@boxing-club/contract/subjects/trainings';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmButton} from '../../components/ConfirmButton';
import {BranchChips} from '../../components/form/BranchChips';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {WeeklyTimeFields} from '../../components/form/WeeklyTimeFields';
import {IconNote} from '../../components/IconNote';
import {useCoach} from '../../hooks/coaches';
import {useAddSlot, useEditSlot, useRemoveSlot} from '../../hooks/trainings';
import type {OpenedWith} from '../../navigation/screenParams';
import {weekdayName} from '../../text/dates';

interface FormProps {
  coach: CoachDetail;
  slot?: CoachSlot;
}

function SlotForm({coach: {id, branchIds}, slot}: FormProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const adding = useAddSlot();
  const editing = useEditSlot();
  const removing = useRemoveSlot();
  const form = useClubForm(
    SlotInput,
    slot ?? {
      branchId: branchIds[0],
      weekday: 1,
      startTime: '',
      durationMin: 60,
    },
  );
  // Only once the form is clean, or leaving would ask about changes to a slot that is gone.
  const removed = removing.isSuccess && !form.formState.isDirty;
  useEffect(() => {
    if (removed) {
      navigation.goBack();
    }
  }, [removed, navigation]);
  return (
    <FormPage
      title={t(slot ? 'coaching.slot' : 'coaching.newSlot')}
      form={form}
      save={(clean, {attemptId, changes}) =>
        slot
          ? editing.mutateAsync({id, slotId: slot.id, body: changes})
          : adding.mutateAsync({id, body: {...clean, attemptId}})
      }
      actions={
        slot && (
          <ConfirmButton
            look="danger"
            label={t('coaching.removeSlot')}
            question={{
              title: `${weekdayName(slot.weekday)}, ${slot.startTime}`,
              warning: t('coaching.removeSlotWarning'),
              confirmLabel: t('coaching.removeSlot'),
              onConfirm: () =>
                removing
                  .mutateAsync({id, slotId: slot.id})
                  .then(() => form.reset()),
            }}
          />
        )
      }>
      <BranchChips name="branchId" label={t('fact.branch')} among={branchIds} />
      <WeeklyTimeFields days="weekday" />
      <IconNote text={t('coaching.slotNote')} />
    </FormPage>
  );
}

export function SlotEditorScreen({route}: OpenedWith<'SlotEditor'>): ReactNode {
  const {coachId, slotId} = route.params;
  const pick = (coach: CoachDetail): FormProps | undefined => {
    const slot = coach.slots.find(({id}) => id === slotId);
    return slotId && !slot ? undefined : {coach, slot};
  };
  return (
    <FreshRecord read={useCoach(coachId)} pick={pick}>
      {fresh => <SlotForm {...fresh} />}
    </FreshRecord>
  );
}
