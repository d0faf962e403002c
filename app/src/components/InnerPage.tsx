import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Page, type PageProps} from './Page';
import {TitleBar} from './TitleBar';

interface Props extends Omit<PageProps, 'header'> {
  title?: string;
}

/** A page with a title and a way back. */
export function InnerPage({title = '', ...rest}: Props): ReactNode {
  const navigation = useNavigation();
  const onBack = navigation.canGoBack() ? navigation.goBack : undefined;
  return <Page header={<TitleBar title={title} onBack={onBack} />} {...rest} />;
}
