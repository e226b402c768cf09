import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/input/Button';
import { ActionBar } from '../../ui/layout/ActionBar';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ShareIcon } from '../../ui/platform-icons';

/** Runs `shareReport`, which the cancel button or leaving the screen aborts. */
export function ExportActions({
  isDisabled,
  shareReport,
}: {
  isDisabled: boolean;
  shareReport: (signal: AbortSignal) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const exportReport = useAction(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      await shareReport(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    }
  });

  return (
    <ActionBar>
      <ControlRow weights={[0, 1]}>
        {exportReport.isPending && (
          <Button label={t('common.cancel')} variant="neutral" onPress={() => controllerRef.current?.abort()} />
        )}
        <Button
          label={t(exportReport.isPending ? 'reports.creating' : 'reports.createAndShare')}
          icon={ShareIcon}
          isBusy={exportReport.isPending}
          isDisabled={isDisabled}
          onPress={exportReport.mutate}
        />
      </ControlRow>
    </ActionBar>
  );
}
