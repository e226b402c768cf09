import type { MaterialDirection, Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/input/Button';
import { ActionBar } from '../../ui/layout/ActionBar';
import { ControlRow } from '../../ui/layout/ControlRow';
import type { KnownMaterial } from './stock-queries';

interface MaterialActionBarProps {
  project: Project;
  /** Prefills the form. */
  material?: KnownMaterial;
}

export function MaterialActionBar({ project, material }: MaterialActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (project.status === 'closed') return null;

  const openForm = (direction: MaterialDirection): void =>
    navigation.navigate('NewMaterialMove', {
      projectId: project.id,
      direction,
      name: material?.name,
      unit: material?.unit,
    });

  return (
    <ActionBar fill="surface">
      <ControlRow>
        <Button
          label={t('materials.directions.used')}
          icon={Minus}
          isIconRequired
          variant="neutral"
          onPress={() => openForm('used')}
        />
        <Button label={t('materials.directions.in')} icon={Plus} isIconRequired onPress={() => openForm('in')} />
      </ControlRow>
    </ActionBar>
  );
}
