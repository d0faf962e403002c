import Gallery from 'iconsax-react-native/dist/esm/Gallery';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {ConfirmButton} from '../../components/ConfirmButton';
import {InnerPage} from '../../components/InnerPage';
import {PhotoButton} from '../../components/PhotoButton';
import {Empty, Loaded} from '../../components/states';
import {
  useAddBranchPhoto,
  useBranch,
  useRemoveBranchPhoto,
} from '../../hooks/branches';
import {type OpenedWith} from '../../navigation/screenParams';
import {onServer} from '../../services/api';

export function BranchPhotosScreen({
  route,
}: OpenedWith<'BranchPhotos'>): ReactNode {
  const {t} = useTranslation();
  const id = route.params.branchId;
  const read = useBranch(id);
  const adding = useAddBranchPhoto();
  const removing = useRemoveBranchPhoto();
  return (
    <InnerPage
      title={t('photos.title')}
      pinned={
        <PhotoButton
          label={t('photos.add')}
          upload={form => adding.mutateAsync({id, form})}
        />
      }>
      <Loaded read={read}>
        {({photoUrls}) =>
          photoUrls.length === 0 ? (
            <Empty icon={Gallery} title={t('photos.empty')} />
          ) : (
            photoUrls.map((url, index) => (
              <View key={url} className="gap-2">
                <Image
                  accessibilityLabel={t('branch.photo', {
                    number: index + 1,
                    total: photoUrls.length,
                  })}
                  source={{uri: onServer(url)}}
                  className="aspect-[3/2] w-full rounded-card"
                />
                <ConfirmButton
                  small
                  look="danger"
                  label={t('photos.remove')}
                  question={{
                    title: t('photos.removeTitle'),
                    warning: t('photos.removeWarning'),
                    confirmLabel: t('photos.remove'),
                    onConfirm: () =>
                      removing.mutateAsync({
                        id,
                        photoId: url.slice(url.lastIndexOf('/') + 1),
                      }),
                  }}
                />
              </View>
            ))
          )
        }
      </Loaded>
    </InnerPage>
  );
}
