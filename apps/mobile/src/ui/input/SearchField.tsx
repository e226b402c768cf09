import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Column } from '../layout/Box';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** Replaces the button that clears the field. */
  trailing?: ReactElement;
}

export function SearchField({ trailing, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const clearButton = props.value !== '' && (
    <IconButton icon={X} color="textSecondary" label={t('common.clear')} onPress={() => props.onChangeText('')} />
  );

  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={isLargeText ? t('common.search') : props.label}
      minHeight={52}
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <Column style={{ paddingLeft: SPACING.md, marginRight: -SPACING.xs }}>
          <Icon icon={Search} color="textSecondary" />
        </Column>
      }
      trailing={trailing ?? clearButton}
    />
  );
}
