import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { reopenProject } from './lifecycle-actions';

interface ReopenProjectButtonProps {
  projectId: string;
  variant: 'onNotice' | 'solid';
}

export function ReopenProjectButton({ projectId, variant }: ReopenProjectButtonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitReopening = useAction(() => reopenProject(runtime, projectId));

  return <Button label={t('projects.reopen')} variant={variant} size="small" onPress={submitReopening.mutate} />;
}
