import { displayNameSchema, type ProfileChanges } from '@logbook/domain';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { useCurrentMember } from '../members/current-member';
import { updateProfile } from './profile-actions';

const nameFormSchema = Joi.object<{ displayName: string }, true>({ displayName: displayNameSchema });

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { displayName } = useCurrentMember().member;
  const form = useSchemaForm(nameFormSchema, { displayName });

  async function saveValues(values: ProfileChanges): Promise<void> {
    if (values.displayName !== displayName) await updateProfile(runtime, values);
    onClose();
  }
  const submitForm = useAction(() => form.handleSubmit(saveValues)());

  return (
    <BottomSheet
      title={t('profile.editName')}
      subtitle={t('profile.nameHint')}
      actions={<Button label={t('profile.saveName')} isBusy={submitForm.isPending} onPress={submitForm.mutate} />}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm.mutate()}
      />
    </BottomSheet>
  );
}
