import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { Column, Row } from '../../../ui/layout/Box';
import { useRunningShifts } from '../shift-queries';

/** The check-out starts at the project where the manager checked a crew in, unless `isProjectFixed`. */
export function CrewActions({
  projectId,
  isProjectFixed,
}: {
  projectId: string;
  isProjectFixed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid } = useRuntime();
  const enteredShift = useRunningShifts().findLast((shift) => shift.inEnteredBy === uid);
  const checkOutProjectId = enteredShift && !isProjectFixed ? enteredShift.projectId : projectId;

  return (
    <ActionBar fill="surface">
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <Button
            label={t('attendance.crew.in.title')}
            largeTextLabel={t('attendance.crew.in.shortTitle')}
            onPress={() => navigation.navigate('Crew', { direction: 'in', projectId })}
          />
        </Column>
        <Column isFlexible>
          <Button
            label={t('attendance.crew.out.title')}
            largeTextLabel={t('attendance.crew.out.shortTitle')}
            variant="neutral"
            onPress={() => navigation.navigate('Crew', { direction: 'out', projectId: checkOutProjectId })}
          />
        </Column>
      </Row>
    </ActionBar>
  );
}
