import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconComponent } from '../Icon';
import { IconButton } from '../input/IconButton';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { MoreIcon } from '../platform-icons';
import { BottomSheet } from './BottomSheet';

export interface MenuItem {
  icon: IconComponent;
  label: string;
  color?: 'danger';
  onPress: () => void;
}

/** The "more" button of a navigation bar, with its sheet of actions. */
export function MenuButton({ title, items }: { title: string; items: MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    // An item can open another sheet, which iOS presents only after this one is dismissed.
    requestAnimationFrame(() => item.onPress());
  }

  return (
    <>
      <IconButton icon={MoreIcon} label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} isList onClose={() => setIsOpen(false)}>
          <ListGroup leadingWidth={24}>
            {items.map((item) => (
              <ListRow
                key={item.label}
                title={item.label}
                titleColor={item.color}
                leading={<Icon icon={item.icon} color={item.color} />}
                onPress={() => selectItem(item)}
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
}
