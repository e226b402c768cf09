import type { Project } from '@logbook/domain';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '../../ui/sheets/MessageSheet';
import { shortenName } from '../../ui/shorten-name';

interface OtherSiteSheetProps {
  chosenProject: Project;
  /** The project whose site contains the fix. */
  otherProject: Project;
  onSelect: (project: Project) => void;
  onClose: () => void;
}

/** The number of characters that fit the three lines of a button at a large font size. */
const MAX_BUTTON_NAME_LENGTH = 50;

export function OtherSiteSheet({ chosenProject, otherProject, onSelect, onClose }: OtherSiteSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <MessageSheet
      icon={MapPinned}
      tone="info"
      title={t('attendance.otherSiteTitle')}
      text={t('attendance.otherSiteText', { other: shortenName(otherProject.name, MAX_BUTTON_NAME_LENGTH) })}
      buttons={[
        { label: shortenName(otherProject.name, MAX_BUTTON_NAME_LENGTH), onPress: () => onSelect(otherProject) },
        {
          label: shortenName(chosenProject.name, MAX_BUTTON_NAME_LENGTH),
          variant: 'neutral',
          onPress: () => onSelect(chosenProject),
        },
      ]}
      onClose={onClose}
    />
  );
}
