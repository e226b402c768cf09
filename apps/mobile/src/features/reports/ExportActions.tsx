import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../data/ErrorNotice';
import { useRuntime } from '../../data/runtime-context';
import { useUnexpectedErrorReport } from '../../data/use-action';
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
  const reportIfUnexpected = useUnexpectedErrorReport();
  const [downloadedPercent, setDownloadedPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportAndShare(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setDownloadedPercent(0);
    try {
      await shareReport(runtime, request, controller.signal, (fraction) =>
        setDownloadedPercent(Math.floor(fraction * 100)),
      );
    } catch (exportError) {
      if (!controller.signal.aborted) throw exportError;
    }
  }

  const exportReport = useMutation({
    mutationFn: exportAndShare,
    onError: (error: Error) => reportIfUnexpected(error),
  });

  // An export takes long, so its failure stays on screen until the request changes or `notices` explain it.
  const clearFailure = useEffectEvent(() => {
    if (exportReport.isError) exportReport.reset();
  });
  const requestKey = [request.type, request.format, request.project?.id, request.range.from, request.range.to].join();
  const isFailureExplained = isDisabled === true && exportReport.isError;
  useEffect(() => clearFailure(), [requestKey, isFailureExplained]);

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
      <ErrorNotice error={isFailureExplained ? null : exportReport.error} />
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
