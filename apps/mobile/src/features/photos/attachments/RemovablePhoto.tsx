import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Square } from '../../../ui/layout/Box';
import { SPACING } from '../../../ui/theme/metrics';

/** Adds a remove button to the corner of a thumbnail. */
export function RemovablePhoto({ children, onRemove }: { children: ReactNode; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.frame}>
      {children}
      <Touchable label={t('photos.removeAttachment')} style={styles.removeButton} onPress={onRemove}>
        <Square size={32} radius="round" fill="panel">
          <Icon icon={X} size={18} color="onPanel" />
        </Square>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start' },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: SPACING.sm },
});
