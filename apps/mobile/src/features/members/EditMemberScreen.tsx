import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { useLeaveGuard } from '../../ui/sheets/use-leave-guard';
import { updateMember } from './member-actions';
import { getMemberFormValues, memberDetailsFormSchema, type MemberFormValues, parseMemberForm } from './member-form';

export function EditMemberScreen({ navigation, route }: ScreenProps<'EditMember'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { member } = route.params;
  const { control, formState, handleSubmit } = useSchemaForm(
    memberDetailsFormSchema,
    getMemberFormValues(member, useLanguage()),
  );
  const { allowLeaving, leaveSheet } = useLeaveGuard(formState.isDirty);

  async function saveValues(values: MemberFormValues): Promise<void> {
    await updateMember(runtime, member, parseMemberForm(values));
    allowLeaving();
    navigation.goBack();
  }
  const submitForm = useAction(() => handleSubmit(saveValues)());

  return (
    <Screen>
      <NavigationBar title={t('members.edit')} leaveAction="close" />
      <FormBody
        actions={<Button label={t('company.save')} isBusy={submitForm.isPending} onPress={submitForm.mutate} />}
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('members.fullName')}
          isWrapping
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="trade"
          label={t('members.trade')}
          placeholder={t('members.tradePlaceholder')}
        />
        <FormTextField
          control={control}
          name="rateText"
          label={t('members.rateLabel')}
          placeholder={t('common.optional')}
          error={formState.errors.rateText && t('members.invalidRate')}
          inputMode="decimal"
        />
        <StatusLabel icon={Lock} color="textSecondary" text={t('members.rateHint')} />
      </FormBody>
      {leaveSheet}
    </Screen>
  );
}
