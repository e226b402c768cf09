import { type DaySignature, formatDay, formatTime, getLocalDay } from '@logbook/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../../database/record-queries';
import { useLanguage } from '../../../i18n/use-language';
import { SignatureView } from '../../../ui/feedback/SignatureView';
import { UnsentLabel } from '../../../ui/feedback/UnsentLabel';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout/Box';
import { EnterTransition } from '../../../ui/motion/EnterTransition';
import { Text } from '../../../ui/Text';
import { useIsLargeText, useIsNarrow } from '../../../ui/theme/theme-context';
import { useDetailJoin } from '../../../ui/use-detail-join';

/** The number of characters that fit on one line beside the signature. */
const SIGNER_LINE_LENGTHS = { regular: 28, narrow: 24 };

function SignatureRow({ signature }: { signature: Local<DaySignature> }): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin(SIGNER_LINE_LENGTHS[useIsNarrow() ? 'narrow' : 'regular']);
  const isLargeText = useIsLargeText();
  const { day, signedAt, signerName, signerRole, strokes, isPending } = signature;
  const signingDay = getLocalDay(signedAt);
  const values = { day: formatDay(signingDay, 'numericDayMonth', useLanguage()), time: formatTime(signedAt) };

  return (
    <Row accessible gap="sm" isWrapping={isLargeText}>
      {!isLargeText && <Icon icon={BadgeCheck} size={28} color="success" />}
      <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
        <Text variant="label" color="success">
          {t(signingDay === day ? 'signing.signedAt' : 'signing.signedOn', values)}
        </Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails([signerName, t(`signing.signerRoles.${signerRole}`)])}
        </Text>
        {isPending && <UnsentLabel />}
      </Column>
      <SignatureView strokes={strokes} fill="successMuted" />
    </Row>
  );
}

export function SignatureBand({ signatures }: { signatures: Local<DaySignature>[] }): ReactElement {
  return (
    <EnterTransition kind="fade">
      <Column fill="successMuted" gap="gutter" paddingX="gutter" paddingY="sm">
        {signatures.map((signature) => (
          <SignatureRow key={signature.id} signature={signature} />
        ))}
      </Column>
    </EnterTransition>
  );
}
