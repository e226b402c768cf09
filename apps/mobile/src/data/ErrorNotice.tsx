import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../api/network-error';
import { Notice } from '../ui/feedback/Notice';
import { useErrorHaptic } from '../ui/feedback/use-error-haptic';
import { EnterTransition } from '../ui/motion/EnterTransition';
import { getErrorTextKey } from './error-text';

/** Explains a failed request inside a form. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  useErrorHaptic(error);
  if (!error) return null;

  const isNetworkError = error instanceof NetworkError;
  return (
    <EnterTransition kind="quickFade">
      <Notice
        tone={isNetworkError ? 'warning' : 'danger'}
        icon={isNetworkError ? CloudOff : CircleAlert}
        text={t(getErrorTextKey(error))}
      />
    </EnterTransition>
  );
}
