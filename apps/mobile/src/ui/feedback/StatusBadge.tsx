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

/** Without `tone` the badge is neutral. */
export function StatusBadge({ tone, icon, text }: Omit<Status, 'tone'> & { tone?: Tone }): ReactElement {
  return (
    <Row fill={tone ? `${tone}Muted` : 'surfaceMuted'} radius="badge" paddingX="sm" paddingY="xs">
      <StatusLabel color={tone} icon={icon} text={text} />
    </Row>
  );
}
