import type { Member } from '@logbook/domain';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../../data/ConnectionNotice';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { Column } from '../../../ui/layout/Box';
import { IconRow } from '../../../ui/layout/IconRow';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { Text } from '../../../ui/Text';
import { deactivateMember } from '../membership-actions';
import { getDeactivationTextKey } from './deactivation-text-key';
import { DeactivationChecklist } from './DeactivationChecklist';

export function DeactivationRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const confirmDeactivation = useAction(() => deactivateMember(runtime, member.uid).then(closeSheet));
  const label = t(`${getDeactivationTextKey(member)}.submit`);

  const actions = (
    <>
      <ConnectionNotice />
      <Button
        label={label}
        variant="danger"
        isBusy={confirmDeactivation.isPending}
        onPress={confirmDeactivation.mutate}
      />
      <Button label={t('common.keep')} variant="solid" onPress={closeSheet} />
    </>
  );

  return (
    <>
      <ListGroup>
        <IconRow icon={UserX} title={label} titleColor="danger" hasChevron={false} onPress={() => setIsOpen(true)} />
      </ListGroup>
      {isOpen && (
        <BottomSheet
          title={t(`${getDeactivationTextKey(member)}.title`)}
          subtitle={member.displayName}
          isList
          actions={actions}
          onClose={closeSheet}
        >
          <Column paddingX="gutter" paddingY="sm">
            <Text color="textSecondary">{t(`${getDeactivationTextKey(member)}.text`)}</Text>
          </Column>
          <DeactivationChecklist member={member} onNavigate={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
