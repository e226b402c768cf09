import type { Instant } from '@logbook/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { useClock } from '../../data/use-now';
import { usePlatform } from '../../platform/platform-context';
import { Icon } from '../../ui/Icon';
import { TextButton } from '../../ui/input/TextButton';
import { Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/metrics';

const RESEND_DELAY_SECONDS = 60;

function calculateRemainingSeconds(sentAt: Instant, now: Instant): number {
  const elapsedSeconds = Math.floor((Date.parse(now) - Date.parse(sentAt)) / 1000);
  return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
}

/** A countdown that turns into a button. It reads the clock, because no timer runs while the mail app is open. */
export function ResendCodeButton({
  resendCode,
  onSent,
}: {
  resendCode: () => Promise<void>;
  onSent: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const [sentAt, setSentAt] = useState(() => clock.getNow());
  const remainingSeconds = useClock((now) => calculateRemainingSeconds(sentAt, now));
  const requestNewCode = useAction(async () => {
    await resendCode();
    setSentAt(clock.getNow());
    onSent();
  });

  if (remainingSeconds === 0 && !requestNewCode.isPending)
    return <TextButton icon={RefreshCw} label={t('auth.resendCode')} onPress={requestNewCode.mutate} />;

  return (
    <Row gap="xs">
      <Icon icon={Timer} size={20} isInline color="textSecondary" />
      <Text color="textSecondary" isTabular maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {requestNewCode.isPending ? t('auth.sendingCode') : t('auth.resendCodeIn', { seconds: remainingSeconds })}
      </Text>
    </Row>
  );
}
