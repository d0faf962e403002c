import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/PillButton';

interface Props<Row> {
  rows: Row[];
  atOnce: number;
  children: (row: Row) => ReactNode;
}

/** The top of a long list, and a button for more. */
export function FewAtFirst<Row>({
  rows,
  atOnce,
  children,
}: Props<Row>): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(atOnce);
  return (
    <>
      {rows.slice(0, shown).map(children)}
      {rows.length > shown && (
        <PillButton
          look="outline"
          label={t('history.more')}
          onPress={() => setShown(shown + atOnce)}
        />
      )}
    </>
  );
}
