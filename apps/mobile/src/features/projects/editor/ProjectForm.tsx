import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SyncBanner } from '../../../data/SyncBanner';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { DayField } from '../../../ui/input/DayField';
import { FormTextField } from '../../../ui/input/FormTextField';
import { useSchemaForm } from '../../../ui/input/use-schema-form';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { FormBody } from '../../../ui/layout/FormBody';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { useLeaveGuard } from '../../../ui/sheets/use-leave-guard';
import { useIsNarrow } from '../../../ui/theme/theme-context';
import type { ProjectValues } from '../project-actions';
import { CrewField } from './CrewField';
import { projectFormSchema, type ProjectFormValues } from './project-form';
import { SiteFields } from './SiteFields';
import { usePinActions } from './use-pin-actions';

interface ProjectFormProps<Result> {
  title: string;
  initialValues: ProjectFormValues;
  saveProject: (values: ProjectValues) => Promise<Result>;
  onSaved: (result: Result) => void;
}

/** The number of characters of a client's name that fit on one line beside the start date. */
const MAX_PAIRED_CLIENT_LENGTH = 24;

export function ProjectForm<Result>({
  title,
  initialValues,
  saveProject,
  onSaved,
}: ProjectFormProps<Result>): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const hasLongClient = (initialValues.client ?? '').length > MAX_PAIRED_CLIENT_LENGTH;
  const navigation = useNavigation();
  const form = useSchemaForm(projectFormSchema, initialValues);
  const pinActions = usePinActions(form);
  const { allowLeaving, leaveSheet } = useLeaveGuard(form.formState.isDirty);

  async function saveValues({ pin, ...values }: ProjectFormValues): Promise<void> {
    if (!pin) return;
    const result = await saveProject({ ...values, ...pin });
    allowLeaving();
    onSaved(result);
  }

  const submitForm = useAction(async () => {
    if (await form.trigger('name')) await pinActions.waitForInitialPin();
    // The user can discard the form while it waits for the position.
    if (navigation.isFocused()) await form.handleSubmit(saveValues)();
  });
  const isLocating = submitForm.isPending && !form.getValues('pin');

  return (
    <>
      <NavigationBar title={title} leaveAction="close" />
      <SyncBanner />
      <FormBody
        actions={
          <Button
            label={t(isLocating ? 'common.locating' : 'projects.save')}
            isBusy={submitForm.isPending}
            onPress={submitForm.mutate}
          />
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('projects.name')}
          isWrapping
          autoFocus={initialValues.name === ''}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('client')}
        />
        <ControlRow weights={[1, 0]} isStacked={isNarrow || hasLongClient}>
          <FormTextField
            control={form.control}
            name="client"
            label={t('projects.client')}
            isWrapping
            placeholder={t('common.optional')}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <Controller
            control={form.control}
            name="startDate"
            render={({ field }) => (
              <DayField label={t('projects.startDate')} value={field.value} onChange={field.onChange} />
            )}
          />
        </ControlRow>
        <Controller
          control={form.control}
          name="memberUids"
          render={({ field }) => <CrewField memberUids={field.value} onChange={field.onChange} />}
        />
        <SiteFields form={form} pinActions={pinActions} />
      </FormBody>
      {leaveSheet}
    </>
  );
}
