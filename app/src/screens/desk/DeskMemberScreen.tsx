import {spacedPhone} from '@boxing-club/contract/typed-input';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {InnerPage} from '../../components/InnerPage';
import {Section} from '../../components/Section';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {useFoundMembers} from '../../hooks/desk';
import {isLive} from '../../hooks/passes';
import {type OpenedWith} from '../../navigation/screenParams';
import {dateInWords} from '../../text/dates';
import {nameInWords, sessionsInWords} from '../../text/phrases';
import {CashOrderCard} from './CashOrderCard';

export function DeskMemberScreen({route}: OpenedWith<'DeskMember'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {branchId, person} = route.params;
  const read = useFoundMembers(branchId, {phone: person.phone});
  const {passes = [], orders = []} =
    read.data?.find(({userId}) => userId === person.userId) ?? {};
  return (
    <InnerPage
      title={nameInWords(person)}
      refreshable
      pinned={
        <ServerButton
          label={t('desk.checkIn')}
          onPress={() => navigation.navigate('ManualCheckIn', route.params)}
        />
      }>
      <ClubText tone="muted" centred>
        {spacedPhone(person.phone)}
      </ClubText>
      <Loaded read={read}>
        {() => (
          <>
            {orders.map(order => (
              <CashOrderCard key={order.id} order={order} />
            ))}
            <Section title={t('desk.passesHere')}>
              {passes.length === 0 && (
                <ClubText tone="muted">{t('desk.noPasses')}</ClubText>
              )}
              {passes.map(pass => (
                <Card key={pass.id}>
                  <FactRow
                    label={pass.title}
                    value={t(`pass.status.${pass.status}`)}
                    tone={isLive(pass) ? 'good' : 'muted'}
                  />
                  <FactRow
                    label={t('fact.left')}
                    value={sessionsInWords(pass.sessionsLeft)}
                  />
                  <FactRow
                    label={t('fact.validUntil')}
                    value={dateInWords(pass.endsAt)}
                  />
                </Card>
              ))}
            </Section>
          </>
        )}
      </Loaded>
    </InnerPage>
  );
}
