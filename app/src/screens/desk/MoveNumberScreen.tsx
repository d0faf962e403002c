import {unlessBlank} from '@boxing-club/contract/blank-field';
import {noteField} from '@boxing-club/contract/fields';
import {
  NumberMove,
  type UserContact,
} from '@boxing-club/contract/subjects/users';
import {readPhone, spacedPhone} from '@boxing-club/contract/typed-input';
import Profile from 'iconsax-react-native/dist/esm/Profile';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow, LinkCard} from '../../components/Card';
import {FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {InnerPage} from '../../components/InnerPage';
import {LabelledInput} from '../../components/LabelledInput';
import {Loaded} from '../../components/states';
import {useBranches} from '../../hooks/branches';
import {useFoundMembers, useMoveNumber} from '../../hooks/desk';
import type {AtBranch} from '../../navigation/params/atBranch';
import type {OpenedWith} from '../../navigation/screenParams';
import {problemInWords} from '../../text/failures';
import {nameInWords} from '../../text/phrases';

const Move = NumberMove.extend({note: unlessBlank(noteField)});

function MoveForm({owner}: {owner: UserContact}): ReactNode {
  const {t} = useTranslation();
  const moving = useMoveNumber();
  const form = useClubForm(Move, {phone: '', note: ''});
  return (
    <FormPage
      title={t('desk.moveNumber')}
      saveLabel={t('desk.moveAction')}
      form={form}
      save={body => moving.mutateAsync({id: owner.userId, body})}>
      <Card>
        <FactRow label={nameInWords(owner)} value={spacedPhone(owner.phone)} />
      </Card>
      <FormText
        name="phone"
        label={t('desk.newPhone')}
        inputMode="tel"
        autoComplete="off"
        autoFocus
      />
      <FormText name="note" label={t('desk.moveNote')} />
      <IconNote text={t('desk.moveHint')} />
    </FormPage>
  );
}

interface OwnerProps extends AtBranch {
  phone: string;
  onPick: (owner: UserContact) => void;
}

function OwnerOfNumber({branchId, phone, onPick}: OwnerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Loaded read={useFoundMembers(branchId, {phone})}>
      {([owner]) =>
        owner ? (
          <LinkCard
            icon={Profile}
            title={nameInWords(owner)}
            lines={[spacedPhone(owner.phone)]}
            onPress={() => onPick(owner)}
          />
        ) : (
          <IconNote tone="caution" text={t('desk.moveNobody')} />
        )
      }
    </Loaded>
  );
}

/** First whose account it is, then its new number. */
export function MoveNumberScreen({route}: OpenedWith<'MoveNumber'>): ReactNode {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(spacedPhone(route.params.oldPhone ?? ''));
  const [owner, setOwner] = useState<UserContact>();
  const branches = useBranches();
  if (owner) {
    return <MoveForm owner={owner} />;
  }
  const old = readPhone(typed);
  return (
    <InnerPage title={t('desk.moveNumber')}>
      <LabelledInput
        label={t('desk.oldPhone')}
        inputMode="tel"
        autoComplete="off"
        autoFocus
        value={typed}
        onChangeText={setTyped}
      />
      {'problem' in old ? (
        <IconNote text={problemInWords(old.problem)} />
      ) : (
        // A whole number finds its owner through any branch.
        <Loaded read={branches}>
          {([branch]) =>
            branch ? (
              <OwnerOfNumber
                branchId={branch.id}
                phone={old.value}
                onPick={setOwner}
              />
            ) : (
              <IconNote text={t('desk.moveNoBranch')} />
            )
          }
        </Loaded>
      )}
    </InnerPage>
  );
}
