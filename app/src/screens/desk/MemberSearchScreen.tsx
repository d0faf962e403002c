import {phonePartField} from '@boxing-club/contract/fields';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import {useNavigation} from '@react-navigation/native';
import Profile from 'iconsax-react-native/dist/esm/Profile';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkCard} from '../../components/Card';
import {InnerPage} from '../../components/InnerPage';
import {LabelledInput} from '../../components/LabelledInput';
import {IconNote} from '../../components/IconNote';
import {Empty, Loaded} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useFoundMembers} from '../../hooks/desk';
import {type OpenedWith} from '../../navigation/screenParams';
import {nameInWords} from '../../text/phrases';

function Matches({
  branchId,
  digits,
}: {
  branchId: string;
  digits: string;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useFoundMembers(branchId, {phone: digits});
  // A coach sees no passes, and goes straight to confirming the name.
  const next = useMe().staffBranchIds.includes(branchId)
    ? 'DeskMember'
    : 'ManualCheckIn';
  return (
    <Loaded read={read}>
      {people =>
        people.length === 0 ? (
          <Empty
            icon={SearchNormal1}
            title={t('desk.nobody')}
            hint={t('desk.nobodyHint')}
          />
        ) : (
          people.map(person => (
            <LinkCard
              key={person.userId}
              icon={Profile}
              title={nameInWords(person)}
              lines={[spacedPhone(person.phone)]}
              onPress={() => navigation.navigate(next, {branchId, person})}
            />
          ))
        )
      }
    </Loaded>
  );
}

export function MemberSearchScreen({
  route,
}: OpenedWith<'MemberSearch'>): ReactNode {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const digits = phonePartField.safeParse(typed).data;
  return (
    <InnerPage title={t('desk.findMember')}>
      <LabelledInput
        label={t('desk.phonePart')}
        autoFocus
        inputMode="tel"
        value={typed}
        onChangeText={setTyped}
      />
      {digits ? (
        <Matches branchId={route.params.branchId} digits={digits} />
      ) : (
        <IconNote text={t('problem.search_short')} />
      )}
    </InnerPage>
  );
}
