import { type ToolFields, toolFieldSchemas } from '@logbook/domain';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { FormTextField } from '../../../ui/input/FormTextField';
import { useSchemaForm } from '../../../ui/input/use-schema-form';
import { FormBody } from '../../../ui/layout/FormBody';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { Screen } from '../../../ui/layout/Screen';
import { useLeaveGuard } from '../../../ui/sheets/use-leave-guard';
import { RentalFields } from './RentalFields';
import { ToolProjectField } from './ToolProjectField';

interface ToolFormProps<Result> {
  title: string;
  initialValues: ToolFields;
  saveTool: (fields: ToolFields) => Promise<Result>;
  onSaved: (result: Result) => void;
}

const formSchema = Joi.object<ToolFields, true>(toolFieldSchemas);

export function ToolForm<Result>({ title, initialValues, saveTool, onSaved }: ToolFormProps<Result>): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(formSchema, initialValues);
  const { allowLeaving, leaveSheet } = useLeaveGuard(formState.isDirty);

  async function saveFields(fields: ToolFields): Promise<void> {
    const result = await saveTool(fields);
    allowLeaving();
    onSaved(result);
  }

  const submitForm = useAction(() => handleSubmit(saveFields)());

  return (
    <Screen>
      <NavigationBar title={title} leaveAction="close" />
      <FormBody actions={<Button label={t('tools.save')} isBusy={submitForm.isPending} onPress={submitForm.mutate} />}>
        <FormTextField
          control={control}
          name="name"
          label={t('tools.name')}
          isWrapping
          autoFocus={initialValues.name === ''}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('serial')}
        />
        <FormTextField
          control={control}
          name="serial"
          label={t('tools.serial')}
          isWrapping
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="projectId"
          render={({ field }) => <ToolProjectField projectId={field.value} onChange={field.onChange} />}
        />
        <RentalFields control={control} />
      </FormBody>
      {leaveSheet}
    </Screen>
  );
}
