import { formatQuantity, matchesQuery, materialFieldSchemas, type MaterialUnit, type StockItem } from '@logbook/domain';
import Joi from 'joi';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Icon } from '../../ui/Icon';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { Column } from '../../ui/layout/Box';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { StockHeader } from './StockHeader';

/** A suggestion from the stock also brings its unit. */
export interface MaterialChoice {
  name: string;
  unit?: MaterialUnit;
}

interface MaterialNameSheetProps {
  initialName: string;
  stock: StockItem[];
  onSelect: (choice: MaterialChoice) => void;
  onClose: () => void;
}

const MAX_SUGGESTION_COUNT = 20;
const formSchema = Joi.object<{ name: string }, true>({ name: materialFieldSchemas.name });

/** Takes a material's name, and suggests the names that the project's stock already has. */
export function MaterialNameSheet({ initialName, stock, onSelect, onClose }: MaterialNameSheetProps): ReactElement {
  const { t } = useTranslation();
  // At a large font size, `StockHeader` omits this label.
  const quantityPrefix = useIsLargeText() ? `${t('materials.remaining')} ` : '';
  const language = useLanguage();
  const form = useSchemaForm(formSchema, { name: initialName });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const query = typedName === initialName ? '' : typedName;
  const suggestions = stock.filter((item) => matchesQuery(query, [item.name])).slice(0, MAX_SUGGESTION_COUNT);

  function selectChoice(choice: MaterialChoice): void {
    onClose();
    onSelect(choice);
  }

  function submitForm(): void {
    if (typedName.trim() === '') onClose();
    else void form.handleSubmit(selectChoice)();
  }

  return (
    <BottomSheet
      title={t('materials.choose')}
      isList
      actions={<Button label={t('common.done')} onPress={submitForm} />}
      hasUnsavedInput={typedName !== initialName}
      onClose={onClose}
    >
      <Column paddingX="gutter" paddingY="sm">
        <FormTextField
          control={form.control}
          name="name"
          label={t('materials.name')}
          placeholder={t('materials.namePlaceholder')}
          autoFocus={stock.length === 0}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </Column>
      {suggestions.length > 0 && <StockHeader />}
      <ListGroup>
        {suggestions.map(({ key, name, unit, remainingQty }) => (
          <ListRow
            key={key}
            title={name}
            value={quantityPrefix + formatQuantity(remainingQty, unit, language)}
            valueColor={remainingQty < 0 ? 'danger' : undefined}
            trailing={<Icon icon={Plus} />}
            hasChevron={false}
            onPress={() => selectChoice({ name, unit })}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
