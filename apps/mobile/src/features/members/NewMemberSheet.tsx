import { type MemberFields, memberFieldSchemas, normalizeText } from '@logbook/domain';
import Joi from 'joi';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { Notice } from '../../ui/feedback/Notice';
import { useToast } from '../../ui/feedback/toast-store';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { createMember } from './member-actions';
import { useMembers } from './member-queries';

interface NewMemberSheetProps {
  onCreated?: (uid: string) => void;
  /** Also called after the member is created. */
  onClose: () => void;
}

const memberFormSchema = Joi.object<MemberFields, true>(memberFieldSchemas);

/** Adds a worker who has no account, by name and trade. */
export function NewMemberSheet({ onCreated, onClose }: NewMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { data: members = [] } = useMembers();
  const showToast = useToast();
  const { control, handleSubmit, setFocus } = useSchemaForm(memberFormSchema, { displayName: '', trade: null });
  const typedName = normalizeText(useWatch({ control, name: 'displayName' }));
  const hasDuplicateName = members.some((member) => normalizeText(member.displayName) === typedName);

  const saveMember = useAction(async (fields: MemberFields) => {
    const uid = await createMember(runtime, fields);
    showToast({ tone: 'success', text: t('members.added', { name: fields.displayName }) });
    onClose();
    onCreated?.(uid);
  });
  const submitForm = (): void => void handleSubmit((fields) => saveMember.mutate(fields))();

  return (
    <BottomSheet
      title={t('members.newTitle')}
      subtitle={t('members.newHint')}
      actions={<Button label={t('members.add')} isBusy={saveMember.isPending} onPress={submitForm} />}
      hasUnsavedInput={typedName !== ''}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('members.fullName')}
        isWrapping
        autoCapitalize="words"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('trade')}
      />
      {hasDuplicateName && !saveMember.isPending && (
        <Notice tone="warning" icon={UsersRound} text={t('members.duplicateName')} />
      )}
      <FormTextField
        control={control}
        name="trade"
        label={t('members.optionalTrade')}
        placeholder={t('members.tradePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
