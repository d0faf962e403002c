import Printer from 'iconsax-react-native/dist/esm/Printer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {ErrorNote, FailureNote} from '../../components/ErrorNote';
import {ConfirmButton} from '../../components/ConfirmButton';
import {InnerPage} from '../../components/InnerPage';
import {IconNote} from '../../components/IconNote';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {
  useDoorCode,
  usePrintPoster,
  useRotateCode,
} from '../../hooks/doorCodes';
import {type OpenedWith} from '../../navigation/screenParams';

const CODE_SIZE = {width: 240, height: 240};

export function DoorCodeScreen({route}: OpenedWith<'DoorCode'>): ReactNode {
  const {t} = useTranslation();
  const {codeId, name} = route.params;
  const read = useDoorCode(codeId);
  const rotating = useRotateCode(codeId);
  const printing = usePrintPoster(codeId);
  return (
    <InnerPage
      title={name}
      actions={
        read.data && (
          <>
            <FailureNote error={printing.error} />
            <ServerButton
              icon={Printer}
              label={t(rotating.isSuccess ? 'code.printNew' : 'code.print')}
              busy={printing.isPending}
              onPress={printing.mutate}
            />
            <ConfirmButton
              look="danger"
              label={t('code.rotate')}
              question={{
                title: t('code.rotateTitle'),
                warning: t('code.rotateWarning'),
                confirmLabel: t('code.rotate'),
                onConfirm: () => rotating.mutateAsync({id: codeId}),
              }}
            />
          </>
        )
      }>
      <Loaded read={read}>
        {({image}) => (
          <View className="self-center rounded-card bg-snow p-4">
            <Image
              accessibilityLabel={t('code.title')}
              source={{uri: image}}
              style={CODE_SIZE}
            />
          </View>
        )}
      </Loaded>
      {rotating.isSuccess ? (
        <ErrorNote text={t('code.rotated')} />
      ) : (
        <IconNote text={t('code.hint')} />
      )}
    </InnerPage>
  );
}
