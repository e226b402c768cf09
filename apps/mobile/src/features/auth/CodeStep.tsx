import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_LIFETIME_MIN } from '@logbook/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorTextKey } from '../../data/error-text';
import { useErrorHaptic } from '../../ui/feedback/use-error-haptic';
import { Button } from '../../ui/input/Button';
import { CodeInput } from '../../ui/input/CodeInput';
import { TextButton } from '../../ui/input/TextButton';
import { Row } from '../../ui/layout/Box';
import { FormBody } from '../../ui/layout/FormBody';
import { ScreenIntro } from '../../ui/layout/ScreenIntro';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';
import { EmailText } from './EmailText';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  email: string;
  verifyCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, verifyCode, resendCode, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const [code, setCode] = useState('');
  const verification = useMutation({ mutationFn: verifyCode });
  useErrorHaptic(verification.error);

  function handleCodeChange(digits: string): void {
    if (verification.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === VERIFICATION_CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  }

  const explanation = (
    <>
      {t('auth.codeSentTo')}
      {'\n'}
      <EmailText email={email} />
      {'\n'}
      {t('auth.codeLifetime', { minutes: VERIFICATION_CODE_LIFETIME_MIN })}
    </>
  );
  const changeEmailProps = { label: t('auth.changeEmail'), onPress: onChangeEmail };
  const spamHint = (
    <Text variant="detail" color="textSecondary" align={isCompactHeight ? undefined : 'center'}>
      {t('auth.checkSpam')}
    </Text>
  );
  const actions = (
    <>
      {!isCompactHeight && spamHint}
      <Button
        label={t(verification.isPending ? 'auth.verifyingCode' : 'auth.verifyCode')}
        isBusy={verification.isPending}
        isDisabled={code.length < VERIFICATION_CODE_LENGTH}
        onPress={() => verification.mutate(code)}
      />
    </>
  );

  return (
    <FormBody actions={actions}>
      <ScreenIntro title={t('auth.codeTitle')}>{isLargeText ? undefined : explanation}</ScreenIntro>
      <CodeInput
        label={t('auth.code')}
        length={VERIFICATION_CODE_LENGTH}
        value={code}
        error={verification.error ? t(getErrorTextKey(verification.error)) : undefined}
        onChange={handleCodeChange}
      />
      {isLargeText && (
        <Text color="textSecondary" style={{ marginTop: SPACING.sm }}>
          {explanation}
        </Text>
      )}
      <Row gap="lg" paddingY="gutter" justify="space-between" isWrapping>
        <ResendCodeButton resendCode={resendCode} onSent={() => handleCodeChange('')} />
        {!isLargeText && <TextButton {...changeEmailProps} />}
      </Row>
      {isLargeText && <Button {...changeEmailProps} variant="neutral" size="small" />}
      {isCompactHeight && spamHint}
    </FormBody>
  );
}
