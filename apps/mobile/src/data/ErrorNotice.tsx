import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/feedback/Notice';
import { useErrorHaptic } from '../ui/feedback/use-error-haptic';
import { EnterTransition } from '../ui/motion/EnterTransition';
import { getErrorTextKey } from './error-text';

/** Explains a failed request inside a form. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  useErrorHaptic(error);
  if (!error) return null;

  return (
    <EnterTransition kind="quickFade">
      <Notice tone="danger" icon={CircleAlert} text={t(getErrorTextKey(error))} />
    </EnterTransition>
  );
}
