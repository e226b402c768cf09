import { capitalizeText, MAX_ITEM_NAME_LENGTH, normalizeText } from '@logbook/domain';
import Plus from 'lucide-react-native/icons/plus';
import Tractor from 'lucide-react-native/icons/tractor';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { IconButton } from '../../../ui/input/IconButton';
import { TextField } from '../../../ui/input/TextField';
import { Column } from '../../../ui/layout/Box';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';

interface MachinesSheetProps {
  machines: string[];
  onChange: (machines: string[]) => void;
  onClose: () => void;
}

export function MachinesSheet({ machines, onChange, onClose }: MachinesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');

  function addTypedMachine(): void {
    const name = capitalizeText(typedName.trim());
    const isListed = machines.some((machine) => normalizeText(machine) === normalizeText(name));
    if (name !== '' && !isListed) onChange([...machines, name]);
    setTypedName('');
  }

  function closeSheet(): void {
    addTypedMachine();
    onClose();
  }

  return (
    <BottomSheet
      title={t('log.machines')}
      isList
      actions={<Button label={t('common.done')} onPress={closeSheet} />}
      onClose={closeSheet}
    >
      <ListGroup leadingWidth={24}>
        {machines.map((name) => (
          <ListRow
            key={name}
            title={name}
            leading={<Icon icon={Tractor} color="textSecondary" />}
            trailing={
              <IconButton
                icon={Trash}
                color="textSecondary"
                label={t('common.removeItem', { name })}
                onPress={() => onChange(machines.filter((machine) => machine !== name))}
              />
            }
          />
        ))}
      </ListGroup>
      <Column paddingX="gutter" paddingY="sm">
        <TextField
          label={t('log.addMachine')}
          placeholder={t('log.machinePlaceholder')}
          value={typedName}
          maxLength={MAX_ITEM_NAME_LENGTH}
          enterKeyHint="done"
          trailing={<IconButton icon={Plus} label={t('common.add')} onPress={addTypedMachine} />}
          onChangeText={setTypedName}
          onSubmitEditing={addTypedMachine}
        />
      </Column>
    </BottomSheet>
  );
}
