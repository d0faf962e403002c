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
          const visits = pages.flatMap(page => page.items);
          return visits.length === 0 ? (
            <Empty icon={Clock} title={t('history.empty')} />
          ) : (
            visits.map(visit => (
              <Card key={visit.id}>
                <FactRow label={t('fact.branch')} value={visit.branchName} />
                <FactRow
                  label={t('fact.date')}
                  value={dateInWords(dateOf(visit.at))}
                />
                <FactRow label={t('fact.time')} value={timeOf(visit.at)} />
                <FactRow label={t('fact.pass')} value={visit.passTitle} />
                <FactRow
                  label={t('fact.source')}
                  value={t(`history.source.${visit.source}`)}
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
