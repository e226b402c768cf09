import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../input/Button';
import { ActionBar } from '../layout/ActionBar';
import { StateView } from './StateView';

interface MissingItemViewProps {
  illustration?: 'empty' | 'error';
  title: string;
  hint: string;
  /** Adds a button that opens the Sync screen, which keeps an item that was not sent. */
  mayBeUnsent?: boolean;
}

/** The body of a screen whose item no longer exists, with a button that leaves the screen. */
export function MissingItemView(props: MissingItemViewProps): ReactElement {
  const { illustration = 'empty', title, hint, mayBeUnsent = false } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <StateView illustration={illustration} title={title} hint={hint} />
      <ActionBar>
        {mayBeUnsent && (
          <Button label={t('sync.showUnsent')} onPress={() => navigation.dispatch(StackActions.replace('Sync'))} />
        )}
        <Button
          label={t('common.understood')}
          variant={mayBeUnsent ? 'neutral' : 'primary'}
          onPress={() => navigation.goBack()}
        />
      </ActionBar>
    </>
  );
}
