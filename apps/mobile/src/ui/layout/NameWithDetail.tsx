import type { ReactElement } from 'react';
import { Text } from '../Text';
import type { TextVariant } from '../theme/typography';
import { Row } from './Box';

interface NameWithDetailProps {
  name: string | undefined;
  detail: string | undefined;
  variant: TextVariant;
}

/** One line of secondary text that truncates only `name`, so that a date or time in `detail` stays whole. */
export function NameWithDetail({ name, detail, variant }: NameWithDetailProps): ReactElement {
  return (
    <Row style={{ maxWidth: '100%' }}>
      {name !== undefined && (
        <Text variant={variant} color="textSecondary" numberOfLines={1}>
          {name}
        </Text>
      )}
      {detail !== undefined && (
        <Text variant={variant} color="textSecondary" style={{ flexShrink: 0 }}>
          {name === undefined ? detail : `\u00a0· ${detail}`}
        </Text>
      )}
    </Row>
  );
}
