import { type CompanyDetails, companyDetailSchemas } from '@logbook/domain';
import Joi from 'joi';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import type { ScreenProps } from '../../navigation/routes';
import type { PickedImage } from '../../platform/image-picker';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { Column } from '../../ui/layout/Box';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { useLeaveGuard } from '../../ui/sheets/use-leave-guard';
import { useCurrentMember } from '../members/current-member';
import { replaceLogo, updateCompany } from './company-actions';
import { LogoField } from './LogoField';
import { useLogoSource } from './use-logo-source';

const detailsFormSchema = Joi.object<CompanyDetails, true>(companyDetailSchemas);

export function EditCompanyScreen({ navigation }: ScreenProps<'EditCompany'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [original] = useState(useCurrentMember().company);
  const savedLogo = useLogoSource();
  const [pickedLogo, setPickedLogo] = useState<PickedImage | null>(null);
  const form = useSchemaForm(detailsFormSchema, { name: original.name, ico: original.ico, address: original.address });

  function replacePickedLogo(logo: PickedImage | null): void {
    if (pickedLogo) void runtime.services.files.deletePath(pickedLogo.filePath);
    setPickedLogo(logo);
  }
  const { allowLeaving, leaveSheet } = useLeaveGuard(form.formState.isDirty || pickedLogo !== null, {
    onDiscard: () => replacePickedLogo(null),
  });

  async function saveDetails(details: CompanyDetails): Promise<void> {
    await updateCompany(runtime, original, details);
    if (pickedLogo) await replaceLogo(runtime, pickedLogo);
    allowLeaving();
    navigation.goBack();
  }
  const submitForm = useAction(() => form.handleSubmit(saveDetails)());

  return (
    <Screen>
      <NavigationBar title={t('company.details')} leaveAction="close" />
      <FormBody
        actions={<Button label={t('company.save')} isBusy={submitForm.isPending} onPress={submitForm.mutate} />}
      >
        <Column fill="surface" radius="button" padding="gutter">
          <LogoField source={pickedLogo ?? savedLogo} onPick={replacePickedLogo} />
        </Column>
        <FormTextField
          control={form.control}
          name="name"
          label={t('company.name')}
          isWrapping
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="ico"
          label={t('company.ico')}
          placeholder={t('common.optional')}
          error={form.formState.errors.ico && t('company.invalidIco')}
          inputMode="numeric"
        />
        <FormTextField
          control={form.control}
          name="address"
          label={t('company.address')}
          isWrapping
          placeholder={t('common.optional')}
          autoComplete="street-address"
        />
      </FormBody>
      {leaveSheet}
    </Screen>
  );
}
