import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { reopenProject } from './lifecycle-actions';

/** The action of a `Notice` about a closed project. */
export function ReopenProjectButton({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitReopening = useAction(() => reopenProject(runtime, projectId));

  return <Button label={t('projects.reopen')} variant="onNotice" size="small" onPress={submitReopening.mutate} />;
}
