import { formatSexagesimal } from '@logbook/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { Icon } from '../../ui/Icon';
import { TextButton } from '../../ui/input/TextButton';
import { Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';

const RESEND_DELAY_SECONDS = 60;

/** A countdown that turns into a button. */
export function ResendCodeButton({
  resendCode,
  onSent,
}: {
  resendCode: () => Promise<void>;
  onSent: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const codeRequest = useAction(async () => {
    await resendCode();
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    onSent();
  });

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0 && !codeRequest.isPending)
    return <TextButton icon={RefreshCw} label={t('auth.resendCode')} onPress={codeRequest.mutate} />;

  return (
    <Row gap="xs">
      <Icon icon={Timer} size={20} color="textSecondary" />
      <Text color="textSecondary" isTabular>
        {codeRequest.isPending
          ? t('auth.sendingCode')
          : t('auth.resendCodeIn', { time: formatSexagesimal(remainingSeconds) })}
      </Text>
    </Row>
  );
}
