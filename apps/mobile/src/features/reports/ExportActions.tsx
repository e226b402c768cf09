import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { TickProgressBar } from '../../ui/feedback/TickProgressBar';
import { Button } from '../../ui/input/Button';
import { Column, Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ShareIcon } from '../../ui/platform-icons';
import { type ReportRequest, shareReport } from './share-report';

interface ExportActionsProps {
  label: string;
  request: ReportRequest;
  isDisabled?: boolean;
  /** Shown above the buttons until the progress bar replaces it. */
  notices?: ReactNode;
  /** A second button, hidden during an export. */
  children?: ReactNode;
}

/** Exports and shares `request` with progress. The cancel button or leaving the screen aborts it. */
export function ExportActions({ label, request, isDisabled, notices, children }: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [downloadedPercent, setDownloadedPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const exportReport = useAction(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setDownloadedPercent(0);
    try {
      await shareReport(runtime, request, controller.signal, (fraction) =>
        setDownloadedPercent(Math.floor(fraction * 100)),
      );
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    }
  });
  const { isPending } = exportReport;
  const busyLabel =
    downloadedPercent > 0 ? t('reports.downloading', { percent: downloadedPercent }) : t('reports.creating');

  return (
    <>
      {isPending ? (
        <Row gap="gutter">
          <Column isFlexible>
            <TickProgressBar
              value={downloadedPercent}
              maximum={100}
              minorStep={2}
              majorStep={10}
              trackFill="surfaceMuted"
              tickColor="border"
              height={14}
            />
          </Column>
          <Button
            label={t('common.cancel')}
            variant="neutral"
            size="small"
            onPress={() => controllerRef.current?.abort()}
          />
        </Row>
      ) : (
        notices
      )}
      <ControlRow weights={[0, 1]}>
        {!isPending && children}
        <Button
          label={isPending ? busyLabel : label}
          icon={ShareIcon}
          isBusy={isPending}
          isDisabled={isDisabled}
          onPress={exportReport.mutate}
        />
      </ControlRow>
    </>
  );
}
