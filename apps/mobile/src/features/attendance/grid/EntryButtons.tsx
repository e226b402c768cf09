import type { ReactElement } from 'react';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { Column } from '../../../ui/layout/Box';
import type { MenuItem } from '../../../ui/sheets/MenuButton';

export function InlineEntryButtons({ actions }: { actions: MenuItem[] }): ReactElement {
  return (
    <Column gap="sm" padding="gutter">
      {actions.map(({ label, onPress }) => (
        <Button key={label} label={label} variant="neutral" size="small" onPress={onPress} />
      ))}
    </Column>
  );
}

/** The first of `actions` is the screen's main action. */
export function DockedEntryButtons({ actions }: { actions: MenuItem[] }): ReactElement {
  return (
    <ActionBar>
      {actions.map(({ label, icon, onPress }, index) => (
        <Button key={label} label={label} icon={icon} variant={index === 0 ? 'primary' : 'neutral'} onPress={onPress} />
      ))}
    </ActionBar>
  );
}
