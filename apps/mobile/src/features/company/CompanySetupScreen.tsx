import { companyNameSchema, hasErrorCode, INVITE_CODE_LENGTH, inviteCodeSchema } from '@logbook/domain';
import { useMutation } from '@tanstack/react-query';
import Joi from 'joi';
import Building2 from 'lucide-react-native/icons/building-2';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../data/ErrorNotice';
import type { ScreenProps } from '../../navigation/routes';
import type { PickedImage } from '../../platform/image-picker';
import { usePlatform } from '../../platform/platform-context';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { OptionCard } from '../../ui/input/OptionCard';
import { TextButton } from '../../ui/input/TextButton';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { Column } from '../../ui/layout/Box';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';
import { useSessionManager } from '../auth/session-context';
import { SignOutSheet } from '../auth/SignOutSheet';
import { createCompany, joinCompany, type SetupIds } from './company-setup-actions';
import { LogoField } from './LogoField';

const companyFormSchema = Joi.object<{ name: string }, true>({ name: companyNameSchema });
const inviteFormSchema = Joi.object<{ inviteCode: string }, true>({ inviteCode: inviteCodeSchema });

/** Creates a company or joins one: the last onboarding step, and the next step of a deactivated member. */
export function CompanySetupScreen({ navigation }: ScreenProps<'CompanySetup'>): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const sessionManager = useSessionManager();
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const [ids] = useState<SetupIds>(() => ({ companyId: platform.createId(), uid: platform.createId() }));
  const [option, setOption] = useState<'create' | 'join'>('create');
  const [logo, setLogo] = useState<PickedImage | null>(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const companyForm = useSchemaForm(companyFormSchema, { name: '' });
  const inviteForm = useSchemaForm(inviteFormSchema, { inviteCode: '' });

  function selectOption(selectedOption: typeof option): void {
    const otherForm = selectedOption === 'create' ? inviteForm : companyForm;
    otherForm.clearErrors();
    setOption(selectedOption);
  }

  async function submitInviteCode({ inviteCode }: { inviteCode: string }): Promise<void> {
    try {
      await joinCompany(sessionManager, { uid: ids.uid, inviteCode });
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_invite_code')) throw error;
      inviteForm.setError('inviteCode', { message: t('errors.invalid_invite_code') }, { shouldFocus: true });
    }
  }

  const submitHandlers = {
    create: companyForm.handleSubmit(({ name }) => createCompany(platform, sessionManager, { ...ids, name, logo })),
    join: inviteForm.handleSubmit(submitInviteCode),
  };
  const setup = useMutation({ mutationFn: (submittedOption: typeof option) => submitHandlers[submittedOption]() });
  const submitForm = (): void => setup.mutate(option);

  const fields = {
    create: (
      <>
        <FormTextField
          control={companyForm.control}
          name="name"
          label={t('company.name')}
          isWrapping
          autoComplete="organization"
          autoCapitalize="words"
          onFocus={() => selectOption('create')}
        />
        <LogoField source={logo} onPick={setLogo} />
      </>
    ),
    join: (
      <FormTextField
        control={inviteForm.control}
        name="inviteCode"
        label={t('company.inviteCode')}
        placeholder={t('company.inviteCodeHint', { length: INVITE_CODE_LENGTH })}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onFocus={() => selectOption('join')}
        onSubmitEditing={submitForm}
      />
    ),
  };
  const actions = (
    <>
      <ErrorNotice error={setup.variables === option ? setup.error : null} />
      <Button
        label={t(setup.isPending ? `company.${option}.busy` : `company.${option}.title`)}
        isBusy={setup.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen>
      {navigation.canGoBack() ? (
        <NavigationBar />
      ) : (
        <NavigationBar subtitle={t('auth.step', { step: 3, stepCount: 3 })} onLeave={() => setIsSignOutOpen(true)} />
      )}
      <FormBody actions={actions}>
        <ScreenIntro title={t('company.setupTitle')}>
          {isCompactHeight ? undefined : t('company.setupIntro')}
        </ScreenIntro>
        <OptionCard
          icon={Building2}
          title={t('company.create.title')}
          description={t('company.create.description')}
          isSelected={option === 'create'}
          onSelect={() => selectOption('create')}
        >
          {!isLargeText && fields.create}
        </OptionCard>
        <OptionCard
          icon={HardHat}
          title={t('company.join.title')}
          description={t('company.join.description')}
          isSelected={option === 'join'}
          onSelect={() => selectOption('join')}
        >
          {!isLargeText && fields.join}
        </OptionCard>
        {/* Inside the first card, large fields would push the second card out of view. */}
        {isLargeText && (
          <Column key={option} gap="gutter" paddingY="sm">
            {fields[option]}
          </Column>
        )}
        <Column align="center" paddingY="md">
          <TextButton
            label={t('profile.deletion.title')}
            color="textSecondary"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Column>
      </FormBody>
      {isSignOutOpen && <SignOutSheet unsentCount={0} onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
