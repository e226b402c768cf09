import { ENDPOINTS } from '@logbook/domain';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { SyncBanner } from '../../data/SyncBanner';
import { useAction } from '../../data/use-action';
import { useHeaderDayText } from '../../data/use-header-day-text';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { ControlRow } from '../../ui/layout/ControlRow';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { useLeaveGuard } from '../../ui/sheets/use-leave-guard';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/theme/theme-context';
import { ProjectGate } from '../projects/ProjectGate';
import { useDictationService } from './dictation/dictation-context';
import { createTypedDraft } from './drafts/draft-actions';

export function TypedEntryScreen({ route, navigation }: ScreenProps<'TypedEntry'>): ReactElement {
  const { projectId, day } = route.params;
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const dayText = useHeaderDayText(day);
  const runtime = useRuntime();
  const { requestProcessing } = useDictationService();
  const form = useSchemaForm(ENDPOINTS.formatTranscript.inputSchema, { transcript: '' });
  const { allowLeaving, leaveSheet } = useLeaveGuard(form.formState.isDirty);

  async function saveDraft(typedText: string, shouldFormat: boolean): Promise<void> {
    const draftId = await createTypedDraft(runtime, { projectId, day, typedText, shouldFormat });
    void requestProcessing();
    allowLeaving();
    navigation.replace('LogDraft', { draftId });
  }

  const submitForm = useAction((shouldFormat: boolean) =>
    form.handleSubmit(({ transcript }) => saveDraft(transcript, shouldFormat))(),
  );

  const actions = (
    <ControlRow weights={[0, 1]}>
      <Button
        label={t('log.skipFormatting')}
        variant="neutral"
        isDisabled={submitForm.isPending}
        onPress={() => submitForm.mutate(false)}
      />
      <Button
        label={t('log.formatText')}
        icon={isNarrow ? undefined : WandSparkles}
        isBusy={submitForm.isPending}
        onPress={() => submitForm.mutate(true)}
      />
    </ControlRow>
  );

  return (
    <>
      <ProjectGate projectId={projectId}>
        {(project) => (
          <>
            <NavigationBar
              title={t('log.newEntry')}
              subtitle={project.name}
              subtitleDetail={dayText}
              leaveAction="close"
            />
            <SyncBanner />
            <FormBody actions={actions}>
              <FormTextField
                control={form.control}
                name="transcript"
                label={t('log.typedLabel')}
                placeholder={t('log.typedPlaceholder')}
                autoFocus
                multiline
                scrollEnabled={false}
                style={{ minHeight: 168 }}
              />
              <Text variant="detail" color="textSecondary">
                {t('log.typedHint')}
              </Text>
            </FormBody>
          </>
        )}
      </ProjectGate>
      {leaveSheet}
    </>
  );
}
