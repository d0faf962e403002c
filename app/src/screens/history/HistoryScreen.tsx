import Clock from 'iconsax-react-native/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ServerButton} from '../../components/ServerButton';
import {TabPage} from '../../components/TabPage';
import {Empty, Loaded} from '../../components/states';
import {useHistory} from '../../hooks/history';
import {dateInWords, dateOf, timeOf} from '../../text/dates';

export function HistoryScreen(): ReactNode {
  const {t} = useTranslation();
  const read = useHistory();
  return (
    <TabPage title={t('history.title')}>
      <Loaded read={read}>
        {({pages}) => {
          const checkIns = pages.flatMap(page => page.items);
          return checkIns.length === 0 ? (
            <Empty icon={Clock} title={t('history.empty')} />
          ) : (
            checkIns.map(checkIn => (
              <Card key={checkIn.id}>
                <FactRow label={t('fact.branch')} value={checkIn.branchName} />
                <FactRow
                  label={t('fact.date')}
                  value={dateInWords(dateOf(checkIn.at))}
                />
                <FactRow label={t('fact.time')} value={timeOf(checkIn.at)} />
                <FactRow label={t('fact.pass')} value={checkIn.passTitle} />
                <FactRow
                  label={t('fact.source')}
                  value={t(`history.source.${checkIn.source}`)}
                />
              </Card>
            ))
          );
        }}
      </Loaded>
      {read.hasNextPage && (
        <ServerButton
          look="outline"
          label={t('history.more')}
          busy={read.isFetchingNextPage}
          onPress={read.fetchNextPage}
        />
      )}
    </TabPage>
  );
}
