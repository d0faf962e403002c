import type {UseQueryResult} from '@tanstack/react-query';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {failureInWords} from '../../text/failures';
import {InnerPage} from '../InnerPage';
import {Empty, LoadFailed, Waiting} from '../states';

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
  const {refetch, isFetchedAfterMount, isFetching, error} = read;
  const [record, setRecord] = useState<Found>();
  useEffect(() => void refetch(), [refetch]);

  if (record !== undefined) {
    return children(record);
  }
  const answered = isFetchedAfterMount && !isFetching;
  const fresh = answered && read.isSuccess ? pick(read.data) : undefined;
  if (fresh !== undefined) {
    setRecord(fresh);
    return null;
  }
  return (
    <InnerPage>
      {!answered ? (
        <Waiting />
      ) : error ? (
        <LoadFailed hint={failureInWords(error)} onRetry={refetch} />
      ) : (
        <Empty
          icon={InfoCircle}
          title={t('form.gone')}
          hint={t('form.goneHint')}
        />
      )}
    </InnerPage>
  );
}
