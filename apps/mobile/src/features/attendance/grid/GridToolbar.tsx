import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useRuntime } from '../../../data/runtime-context';
import { Button } from '../../../ui/input/Button';
import { IconButton } from '../../../ui/input/IconButton';
import { Row } from '../../../ui/layout/Box';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ShareIcon } from '../../../ui/platform-icons';
import { MenuButton, type MenuItem } from '../../../ui/sheets/MenuButton';
import { SPACING } from '../../../ui/theme/metrics';
import { NewMemberSheet } from '../../members/NewMemberSheet';

export function GridToolbar({
  projectId,
  entryActions,
}: {
  projectId: string | undefined;
  entryActions: MenuItem[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid } = useRuntime();
  const hasRoomForLabel = useWindowDimensions().fontScale <= 1;
  const [isMemberSheetOpen, setIsMemberSheetOpen] = useState(false);
  const exportProps = {
    label: t('attendance.export'),
    icon: ShareIcon,
    onPress: () => navigation.navigate('Export', { type: 'attendance', projectId }),
  };
  const menuItems = [
    ...entryActions,
    { icon: UserRoundPlus, label: t('members.add'), onPress: () => setIsMemberSheetOpen(true) },
    { icon: CalendarDays, label: t('attendance.myTitle'), onPress: () => navigation.navigate('MemberMonth', { uid }) },
  ];

  return (
    <ScreenHeader title={t('attendance.title')}>
      <Row style={{ marginRight: -SPACING.md }}>
        {hasRoomForLabel ? (
          <Button {...exportProps} variant="neutral" size="small" />
        ) : (
          <IconButton {...exportProps} fill="surfaceMuted" />
        )}
        <MenuButton title={t('attendance.title')} items={menuItems} />
        {isMemberSheetOpen && <NewMemberSheet onClose={() => setIsMemberSheetOpen(false)} />}
      </Row>
    </ScreenHeader>
  );
}
