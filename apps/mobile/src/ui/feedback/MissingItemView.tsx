import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from './StateView';

/** The body of a screen whose item no longer exists, with a button that leaves the screen. */
export function MissingItemView({ title, hint }: { title: string; hint: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateView
      illustration="empty"
      title={title}
      hint={hint}
      action={{ label: t('common.understood'), onPress: () => navigation.goBack() }}
    />
  );
}
