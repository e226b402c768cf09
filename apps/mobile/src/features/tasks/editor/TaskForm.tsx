import { MAX_TASK_TITLE_LENGTH, type Project, type TaskFields, taskFieldSchemas } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { FormTextField } from '../../../ui/input/FormTextField';
import { useSchemaForm } from '../../../ui/input/use-schema-form';
import { FormBody } from '../../../ui/layout/FormBody';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { useLeaveGuard } from '../../../ui/sheets/use-leave-guard';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { usePhotoAttachment } from '../../photos/attachments/use-photo-attachment';
import { AssigneeField } from './AssigneeField';
import { DueDateField } from './DueDateField';
import { TaskPhotoField } from './TaskPhotoField';

interface TaskFormProps {
  project: Project;
  /** Absent for a new task. */
  taskId?: string;
  initialFields: TaskFields;
  saveTask: (fields: TaskFields) => Promise<unknown>;
}

const taskFormSchema = Joi.object<TaskFields, true>(taskFieldSchemas);

function getFormValues({ title, description, assigneeUid, dueDate, photoId }: TaskFields): TaskFields {
  return { title, description: description ?? '', assigneeUid, dueDate, photoId };
}

export function TaskForm({ project, taskId, initialFields, saveTask }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, formState, handleSubmit } = useSchemaForm(taskFormSchema, getFormValues(initialFields));
  const titleLength = useWatch({ control, name: 'title' }).length;
  const { field: assigneeUid } = useController({ control, name: 'assigneeUid' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: savedPhotoId } = useController({ control, name: 'photoId' });
  const attachment = usePhotoAttachment({ projectId: project.id, kind: 'task', parentId: taskId });
  const { allowLeaving, leaveSheet } = useLeaveGuard(formState.isDirty || attachment.draft !== undefined, {
    onDiscard: attachment.discardDraft,
  });

  async function saveFields(fields: TaskFields): Promise<void> {
    await saveTask({ ...fields, photoId: attachment.draft?.id ?? fields.photoId });
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = useAction(() => handleSubmit(saveFields)());
  const isNew = taskId === undefined;
  const submitLabel = t(isNew && assigneeUid.value !== null ? 'tasks.assign' : 'tasks.save');

  return (
    <>
      <NavigationBar title={t(isNew ? 'tasks.new' : 'tasks.edit')} subtitle={project.name} leaveAction="close" />
      <FormBody
        actions={
          <Button
            label={submitLabel}
            isBusy={submitForm.isPending}
            isDisabled={attachment.busySource !== undefined}
            onPress={submitForm.mutate}
          />
        }
      >
        <FormTextField
          control={control}
          name="title"
          label={t('tasks.titleLabel')}
          variant="headline"
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          trailing={
            <Text
              variant="caption"
              color={titleLength > MAX_TASK_TITLE_LENGTH ? 'danger' : 'textSecondary'}
              style={styles.counter}
            >
              {titleLength}/{MAX_TASK_TITLE_LENGTH}
            </Text>
          }
        />
        <FormTextField
          control={control}
          name="description"
          label={t('tasks.descriptionLabel')}
          multiline
          style={styles.description}
        />
        <AssigneeField project={project} value={assigneeUid.value} onChange={assigneeUid.onChange} />
        <DueDateField value={dueDate.value} onChange={dueDate.onChange} />
        <TaskPhotoField
          attachment={attachment}
          savedPhotoId={savedPhotoId.value}
          onRemoveSavedPhoto={() => savedPhotoId.onChange(null)}
        />
      </FormBody>
      {leaveSheet}
    </>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: SPACING.sm, right: SPACING.md, pointerEvents: 'none' },
  description: { minHeight: 48 },
});
