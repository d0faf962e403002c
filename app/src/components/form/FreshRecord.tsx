import type {UseQueryResult} from '@tanstack/react-query';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InnerPage} from '../InnerPage';
import {Empty, Loaded} from '../states';

interface Props<Reply, Found> {
  /** A read that starts with this screen. */
  read: UseQueryResult<Reply>;
  /** Finds the record in the reply. */
  pick: (reply: Reply) => Found | undefined;
  children: (record: Found) => ReactNode;
}

/**
 * Opens a form on what the server holds now, never on a remembered reply.
 * From then on the record stays as it was, whatever later reads bring.
 */
export function FreshRecord<Reply, Found>({
  read,
  pick,
  children,
}: Props<Reply, Found>): ReactNode {
  const {t} = useTranslation();
  const {refetch, isFetchedAfterMount, isSuccess} = read;
  const [record, setRecord] = useState<Found>();
  useEffect(() => void refetch(), [refetch]);

  if (record !== undefined) {
    return children(record);
  }
  const reply = isFetchedAfterMount && isSuccess ? read.data : undefined;
  const fresh = reply === undefined ? undefined : pick(reply);
  if (fresh !== undefined) {
    setRecord(fresh);
    return null;
  }
  return (
    <InnerPage>
      <Loaded read={{...read, data: reply, isFetched: isFetchedAfterMount}}>
        {() => (
          <Empty
            icon={InfoCircle}
            title={t('form.gone')}
            hint={t('form.goneHint')}
          />
        )}
      </Loaded>
    </InnerPage>
  );
}
