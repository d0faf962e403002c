import type {ReplyOf} from '@boxing-club/contract/endpoints';
import {isLiveOn} from '@boxing-club/contract/pass-rules';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubText} from '../../components/ClubText';
import {Loaded} from '../../components/states';
import {usePasses} from '../../hooks/passes';
import {serverToday} from '../../store/serverClock';
import {balanceInWords, factLine} from '../../text/phrases';

/** The passes that still have a use, each with the sessions that bookings hold put back. */
const passesAtStake = ({passes, bookings}: ReplyOf<'GET /me/pass'>): Pass[] =>
  passes
    .map(pass => {
      const held = bookings.filter(({passId}) => passId === pass.id).length;
      return pass.sessionsLeft === null
        ? pass
        : {...pass, sessionsLeft: pass.sessionsLeft + held};
    })
    .filter(pass => isLiveOn(pass, serverToday()));

export function DeletionWarning(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ClubText>{t('profile.deleteWarning')}</ClubText>
      <Loaded read={usePasses()}>
        {held =>
          passesAtStake(held).map(pass => (
            <ClubText key={pass.id} tone="bad">
              {t('profile.youLose', {
                pass: factLine(pass.branchName, balanceInWords(pass)),
              })}
            </ClubText>
          ))
        }
      </Loaded>
    </>
  );
}
