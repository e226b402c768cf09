import { useNavigation, usePreventRemove } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHeaderDayText } from '../../../data/use-header-day-text';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { Column, Square } from '../../../ui/layout/Box';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useProject } from '../../projects/project-queries';
import type { DayKey } from '../day-key';

interface VisitorFrameProps {
  title: string;
  target: DayKey;
  isSaved: boolean;
  /** Unmounted while the frame asks for the phone back, so their state belongs in the parent. */
  children: ReactNode;
}

/**
 * The root of a screen that a visitor holds. Saving, closing and the system's back action all end in a request to
 * return the phone, and never in another screen.
 */
export function VisitorFrame({ title, target, isSaved, children }: VisitorFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectName = useProject(target.projectId).data?.name;
  const dayText = useHeaderDayText(target.day);
  const isLargeText = useIsLargeText();
  const [isClosing, setIsClosing] = useState(false);
  const isReturnedRef = useRef(false);

  usePreventRemove(true, ({ data }) => {
    if (isReturnedRef.current) navigation.dispatch(data.action);
    else setIsClosing(true);
  });

  function returnToLog(): void {
    isReturnedRef.current = true;
    navigation.goBack();
  }

  if (!isSaved && !isClosing) {
    return (
      <Screen>
        <NavigationBar title={title} subtitle={projectName} subtitleDetail={dayText} leaveAction="close" />
        {children}
      </Screen>
    );
  }

  return (
    <Screen>
      <ScrollContent>
        <Column
          align="center"
          justify="center"
          gap="md"
          padding={isLargeText ? undefined : 'lg'}
          style={{ flexGrow: 1 }}
        >
          {!isLargeText && (
            <Square size={96} radius="round" fill={isSaved ? 'successMuted' : 'surfaceMuted'}>
              <Icon icon={isSaved ? BadgeCheck : Smartphone} size={48} color={isSaved ? 'success' : 'text'} />
            </Square>
          )}
          <Text variant="title" role="heading" align="center">
            {t('visitor.returnPhone')}
          </Text>
          <Text color="textSecondary" align="center">
            {t(isSaved ? 'visitor.savedHint' : 'visitor.unsavedHint')}
          </Text>
        </Column>
      </ScrollContent>
      <ActionBar>
        <Button label={t('visitor.backToLog')} variant={isSaved ? 'neutral' : 'danger'} onPress={returnToLog} />
        {!isSaved && <Button label={t('visitor.continue')} onPress={() => setIsClosing(false)} />}
      </ActionBar>
    </Screen>
  );
}
