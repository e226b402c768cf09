import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/feedback/Notice';
import { getErrorTextKey } from './error-text';

/** Explains a failed request inside a form. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error && <Notice tone="danger" icon={CircleAlert} text={t(getErrorTextKey(error))} />;
}
