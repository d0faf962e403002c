import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Gallery from 'iconsax-react-native/dist/esm/Gallery';
import Location from 'iconsax-react-native/dist/esm/Location';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton';
import {LinkCard} from '../../components/Card';
import {GroupCard} from '../../components/GroupCard';
import {InnerPage} from '../../components/InnerPage';
import {ProductTile} from '../../components/ProductTile';
import {Section} from '../../components/Section';
import {Loaded} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useBranch, useBranchNames} from '../../hooks/branches';
import {useCatalog} from '../../hooks/products';
import {type OpenedWith} from '../../navigation/screenParams';
import {DeskPage} from '../desk/DeskPage';
import {BranchActivation} from './BranchActivation';

function BranchSettings({branchId}: {branchId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useBranch(branchId);
  const catalog = useCatalog(branchId);
  const ownsClub = useMe().roles.includes('club_admin');
  return (
    <Loaded read={read}>
      {branch => (
        <>
          <LinkCard
            icon={ScanBarcode}
            title={t('code.title')}
            onPress={() =>
              navigation.navigate('DoorCode', {
                codeId: branchId,
                name: branch.name,
              })
            }
          />
          <LinkCard
            icon={Clock}
            title={t('hours.title')}
            onPress={() => navigation.navigate('HoursEditor', {branchId})}
          />
          <LinkCard
            icon={Gallery}
            title={t('photos.title')}
            onPress={() => navigation.navigate('BranchPhotos', {branchId})}
          />
          <LinkCard
            icon={Location}
            title={t('settings.nameAndPlace')}
            onPress={() => navigation.navigate('BranchEditor', {branchId})}
          />
          <Loaded read={catalog}>
            {({products, groups}) => (
              <>
                <Section title={t('settings.products')}>
                  {products.map(product => (
                    <ProductTile
                      key={product.id}
                      product={product}
                      onPress={() =>
                        navigation.navigate('ProductEditor', {
                          branchId,
                          productId: product.id,
                        })
                      }
                    />
                  ))}
                  <AddButton
                    label={t('settings.newProduct')}
                    onPress={() =>
                      navigation.navigate('ProductEditor', {branchId})
                    }
                  />
                </Section>
                <Section title={t('group.many')}>
                  {groups.map(group => (
                    <GroupCard
                      key={group.id}
                      group={group}
                      onPress={() =>
                        navigation.navigate('GroupEditor', {
                          branchId,
                          groupId: group.id,
                        })
                      }
                    />
                  ))}
                  <AddButton
                    label={t('settings.newGroup')}
                    onPress={() =>
                      navigation.navigate('GroupEditor', {branchId})
                    }
                  />
                </Section>
              </>
            )}
          </Loaded>
          {ownsClub && <BranchActivation branch={branch} />}
        </>
      )}
    </Loaded>
  );
}

/** As a club admin opens it, for any branch. */
export function BranchSettingsScreen({
  route,
}: OpenedWith<'BranchSettings'>): ReactNode {
  const {branchId} = route.params;
  return (
    <InnerPage title={useBranchNames()(branchId)} refreshable>
      <BranchSettings branchId={branchId} />
    </InnerPage>
  );
}

/** As a branch admin's tab. */
export function OwnBranchScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <DeskPage title={t('nav.ownBranch')}>
      {branchId => <BranchSettings branchId={branchId} />}
    </DeskPage>
  );
}
