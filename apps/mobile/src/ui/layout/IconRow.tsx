import type { ComponentProps, ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { ListRow } from './ListRow';

type IconRowProps = Omit<ComponentProps<typeof ListRow>, 'leading'> & { icon: IconComponent };

/** A settings row with a plain icon in the colour of its title. Its `ListGroup` needs a `leadingWidth` of 24. */
export function IconRow({ icon, ...rowProps }: IconRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<Icon icon={icon} color={rowProps.titleColor ?? 'textSecondary'} />} />;
}
