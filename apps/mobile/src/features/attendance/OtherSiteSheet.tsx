import type { Project } from '@logbook/domain';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '../../ui/sheets/MessageSheet';

interface OtherSiteSheetProps {
  chosenProject: Project;
  /** The project whose site contains the fix. */
  otherProject: Project;
  onSelect: (project: Project) => void;
  onClose: () => void;
}

export function OtherSiteSheet({ chosenProject, otherProject, onSelect, onClose }: OtherSiteSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <MessageSheet
      icon={MapPinned}
      tone="info"
      title={t('attendance.otherSiteTitle')}
      text={t('attendance.otherSiteText', { other: otherProject.name })}
      buttons={[
        { label: otherProject.name, onPress: () => onSelect(otherProject) },
        {
          label: t('attendance.keepChosenSite', { name: chosenProject.name }),
          variant: 'neutral',
          onPress: () => onSelect(chosenProject),
        },
      ]}
      onClose={onClose}
    />
  );
}
