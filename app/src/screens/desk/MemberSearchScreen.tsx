import {livePassesOn} from '@boxing-club/contract/pass-rules';
import {
  MOST_FOUND,
  MemberQuery,
  type FoundMember,
} from '@boxing-club/contract/subjects/desk';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import {useNavigation} from '@react-navigation/native';
import Profile from 'iconsax-react-native/dist/esm/Profile';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkCard} from '../../components/Card';
import {IconNote} from '../../components/IconNote';
import {InnerPage} from '../../components/InnerPage';
import {LabelledInput} from '../../components/LabelledInput';
import {Empty, Loaded} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useFoundMembers} from '../../hooks/desk';
import type {OpenedWith, ScreenParams} from '../../navigation/screenParams';
import {serverToday} from '../../store/serverClock';
import {balanceInWords, nameInWords} from '../../text/phrases';

const LONGEST_SEARCH = 100;

type Search = ScreenParams['MemberSearch'];

const hasLetters = (text: string): boolean =>
  text.toLowerCase() !== text.toUpperCase();

const queryIn = (typed: string): MemberQuery | undefined =>
  MemberQuery.safeParse(hasLetters(typed) ? {name: typed} : {phone: typed})
    .data;

function MatchRow({
  person,
  branchId,
  training,
}: Search & {person: FoundMember}): ReactNode {
  const {navigate} = useNavigation();
  // A coach sees no passes, and goes straight to confirming the name.
  const atDesk = useMe().staffBranchIds.includes(branchId) && !training;
  const [pass] = livePassesOn(person.passes, serverToday());
  return (
    <LinkCard
      icon={Profile}
      title={nameInWords(person)}
      lines={[spacedPhone(person.phone), pass && balanceInWords(pass)]}
      onPress={() =>
        atDesk
          ? navigate('DeskMember', {branchId, person})
          : navigate('ManualCheckIn', {branchId, person, training})
      }
    />
  );
}

function Matches({query, ...search}: Search & {query: MemberQuery}): ReactNode {
  const {t} = useTranslation();
  return (
    <Loaded read={useFoundMembers(search.branchId, query)}>
      {people =>
        people.length === 0 ? (
          <Empty
            icon={SearchNormal1}
            title={t('desk.nobody')}
            hint={t('desk.nobodyHint')}
          />
        ) : (
          <>
            {people.map(person => (
              <MatchRow key={person.userId} person={person} {...search} />
            ))}
            {people.length === MOST_FOUND && (
              <IconNote text={t('desk.manyFound')} />
            )}
          </>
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
  const query = queryIn(typed);
  return (
    <InnerPage title={t('desk.findMember')}>
      <LabelledInput
        label={t('desk.searchBy')}
        autoFocus
        autoCorrect={false}
        maxLength={LONGEST_SEARCH}
        value={typed}
        onChangeText={setTyped}
      />
      {query ? (
        <Matches query={query} {...route.params} />
      ) : (
        <IconNote
          text={t(typed ? 'problem.search_short' : 'desk.searchHint')}
        />
      )}
    </InnerPage>
  );
}
