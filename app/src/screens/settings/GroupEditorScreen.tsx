import {
  Audience,
  GroupInput,
  type GroupDetail,
} from '@boxing-club/contract/subjects/groups';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {ConfirmButton} from '../../components/ConfirmButton';
import {FormChips, FormText, FormToggle} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {WeeklyTimeFields} from '../../components/form/WeeklyTimeFields';
import {IconNote} from '../../components/IconNote';
import {Section} from '../../components/Section';
import {Loaded} from '../../components/states';
import {useBranch} from '../../hooks/branches';
import {
  useAddGroup,
  useEditGroup,
  useGroup,
  useGroupMembers,
  useRemoveFromGroup,
} from '../../hooks/groups';
import type {OpenedWith} from '../../navigation/screenParams';
import {nameInWords} from '../../text/phrases';
import {GroupInTheWayNote} from './GroupInTheWayNote';

function Roster({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const read = useGroupMembers(id);
  const removing = useRemoveFromGroup();
  return (
    <Section title={t('settings.roster')}>
      {read.data?.length === 0 && (
        <ClubText tone="muted">{t('settings.rosterEmpty')}</ClubText>
      )}
      <Loaded read={read}>
        {people =>
          people.map(person => (
            <Card key={person.userId}>
              <FactRow
                label={nameInWords(person)}
                value={spacedPhone(person.phone)}
              />
              {person.lapsed && <IconNote text={t('settings.seatLapsed')} />}
              <ConfirmButton
                small
                look="danger"
                label={t('settings.removeMember')}
                question={{
                  title: nameInWords(person),
                  warning: t('settings.removeMemberWarning'),
                  confirmLabel: t('settings.removeMember'),
                  onConfirm: () =>
                    removing.mutateAsync({id, userId: person.userId}),
                }}
              />
            </Card>
          ))
        }
      </Loaded>
    </Section>
  );
}

interface FormProps {
  branchId: string;
  group?: GroupDetail;
}

function GroupForm({branchId, group}: FormProps): ReactNode {
  const {t} = useTranslation();
  const coaches = useBranch(branchId).data?.coaches;
  const adding = useAddGroup();
  const editing = useEditGroup();
  const form = useClubForm(
    GroupInput,
    group ?? {
      branchId,
      coachId: '',
      audience: 'adults',
      weekdays: [],
      startTime: '',
      durationMin: '',
      capacity: '',
    },
  );
  return (
    <FormPage
      title={t(
        group ? `group.audience.${group.audience}` : 'settings.newGroup',
      )}
      form={form}
      save={(clean, {attemptId, changes}) =>
        group
          ? editing.mutateAsync({id: group.id, body: changes})
          : adding.mutateAsync({body: {...clean, attemptId}})
      }
      actions={group && <Roster id={group.id} />}>
      {coaches?.length === 0 && (
        <IconNote tone="caution" text={t('settings.noCoaches')} />
      )}
      {group?.active && !group.meets && (
        <IconNote tone="caution" text={t('settings.groupShutOut')} />
      )}
      <FormChips
        name="coachId"
        label={t('fact.coach')}
        options={(coaches ?? []).map(coach => ({
          value: coach.id,
          label: coach.displayName,
        }))}
      />
      <FormChips
        name="audience"
        label={t('settings.audience')}
        options={Audience.options.map(value => ({
          value,
          label: t(`group.audience.${value}`),
        }))}
      />
      <WeeklyTimeFields days="weekdays" />
      <FormText
        name="capacity"
        label={t('fact.capacity')}
        inputMode="numeric"
      />
      {group && <FormToggle name="active" label={t('settings.groupMeets')} />}
      <GroupInTheWayNote
        error={adding.error ?? editing.error}
        reason="coach_busy"
      />
    </FormPage>
  );
}

function SavedGroupForm({groupId}: {groupId: string}): ReactNode {
  return (
    <FreshRecord read={useGroup(groupId)} pick={group => group}>
      {group => <GroupForm branchId={group.branchId} group={group} />}
    </FreshRecord>
  );
}

export function GroupEditorScreen({
  route,
}: OpenedWith<'GroupEditor'>): ReactNode {
  const {branchId, groupId} = route.params;
  return groupId ? (
    <SavedGroupForm groupId={groupId} />
  ) : (
    <GroupForm branchId={branchId} />
  );
}
