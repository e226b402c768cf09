import type { ReactElement } from 'react';
import type { IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import type { Tone } from '../theme/colors';
import { StatusLabel } from './StatusLabel';

export interface Status {
  tone: Tone;
  icon: IconComponent;
  text: string;
}

export function StatusBadge({ tone, icon, text }: Status): ReactElement {
  return (
    <Row fill={`${tone}Muted`} radius="badge" paddingX="sm" paddingY="xs">
      <StatusLabel color={tone} icon={icon} text={text} />
    </Row>
  );
}
