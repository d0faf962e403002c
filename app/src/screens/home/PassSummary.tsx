import {endOf} from '@boxing-club/contract/club-time';
import type {ReplyOf} from '@boxing-club/contract/endpoints';
import {passForHome} from '@boxing-club/contract/pass-rules';
import {useNavigation} from '@react-navigation/native';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkCard} from '../../components/Card';
import {endsSoon, livePasses} from '../../hooks/passes';
import {serverNow, serverToday} from '../../store/serverClock';
import {dayAndTime} from '../../text/dates';
import {balanceInWords, factLine} from '../../text/phrases';
import {IconNote} from '../../components/IconNote';
import {PassCard} from './PassCard';

type Props = ReplyOf<'GET /me/pass'> & {homeBranchId: string};

/** All that admits the member. Each pass leads to its statement. */
export function PassSummary({
  passes,
  bookings,
  homeBranchId,
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const live = livePasses(passes);
  const shown = passForHome(passes, homeBranchId, serverToday());
  const others = live.filter(other => other.id !== shown?.id);
  // These took the last sessions of their passes, and still admit.
  const holding = bookings.filter(
    ({passId, startsAt, durationMin}) =>
      !live.some(({id}) => id === passId) &&
      endOf({startsAt: Date.parse(startsAt), durationMin}) > serverNow(),
  );
  const statementId =
    shown?.id ??
    holding[0]?.passId ??
    [...passes].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))[0]?.id;
  const openStatement = (passId: string) => (): void =>
    navigation.navigate('Statement', {passId});

  return (
    <>
      <PassCard
        pass={shown}
        ending={
          shown !== null &&
          endsSoon(shown) &&
          !others.some(other => other.branchId === shown.branchId)
        }
        emptyTitle={t(holding.length > 0 ? 'pass.heldByBooking' : 'pass.none')}
        onPress={statementId ? openStatement(statementId) : undefined}>
        {holding.map(({id, startsAt, branchName}) => (
          <IconNote
            key={id}
            icon={UserTick}
            tone="ink"
            text={factLine(
              t('choice.booking', {when: dayAndTime(startsAt)}),
              branchName,
            )}
          />
        ))}
      </PassCard>
      {others.map(other => (
        <LinkCard
          key={other.id}
          icon={Ticket}
          title={factLine(other.title, other.branchName)}
          lines={[balanceInWords(other)]}
          onPress={openStatement(other.id)}
        />
      ))}
    </>
  );
}
