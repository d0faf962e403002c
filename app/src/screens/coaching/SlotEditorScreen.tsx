import {SlotInput} from '@boxing-club/contract/subjects/trainings';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FailureNote} from '../../components/ErrorNote';
import {BranchChips} from '../../components/form/BranchChips';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {WeeklyTimeFields} from '../../components/form/WeeklyTimeFields';
import {IconNote} from '../../components/IconNote';
import {ServerButton} from '../../components/ServerButton';
import {useSaveSlots} from '../../hooks/coaches';
import type {OpenedWith} from '../../navigation/screenParams';

/** One slot. The server takes the whole week, so the others are sent with it. */
export function SlotEditorScreen({route}: OpenedWith<'SlotEditor'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {coachId: id, branchIds, others, slot} = route.params;
  const saving = useSaveSlots();
  const removing = useSaveSlots();
  const form = useClubForm(
    SlotInput,
    slot ?? {
      branchId: branchIds[0],
      weekday: 1,
      startTime: '',
      durationMin: 60,
    },
  );
  return (
    <FormPage
      title={t(slot ? 'coaching.slot' : 'coaching.newSlot')}
      form={form}
      save={own => saving.mutateAsync({id, body: {slots: [...others, own]}})}
      actions={
        slot && (
          <>
            <FailureNote error={removing.error} />
            <ServerButton
              look="danger"
              label={t('coaching.removeSlot')}
              busy={removing.isPending}
              onPress={() => {
                form.reset();
                removing.mutate(
                  {id, body: {slots: others}},
                  {onSuccess: () => navigation.goBack()},
                );
              }}
            />
          </>
        )
      }>
      <BranchChips name="branchId" label={t('fact.branch')} among={branchIds} />
      <WeeklyTimeFields days="weekday" />
      <IconNote text={t('coaching.slotNote')} />
    </FormPage>
  );
}
