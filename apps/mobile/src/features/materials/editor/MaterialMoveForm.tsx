import type { MaterialMove, Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useToday } from '../../../data/use-now';
import { Button } from '../../../ui/input/Button';
import { DayField } from '../../../ui/input/DayField';
import { FormTextField } from '../../../ui/input/FormTextField';
import { SegmentedControl } from '../../../ui/input/SegmentedControl';
import { useSchemaForm } from '../../../ui/input/use-schema-form';
import { FormBody } from '../../../ui/layout/FormBody';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { useLeaveGuard } from '../../../ui/sheets/use-leave-guard';
import { createMaterialMove, updateMaterialMove } from '../material-actions';
import type { KnownMaterial } from '../stock-queries';
import { DeleteMoveButton } from './DeleteMoveButton';
import { MaterialSuggestions } from './MaterialSuggestions';
import { moveFormSchema, type MoveFormValues, parseMoveForm } from './move-form';
import { MoveQuantityFields } from './MoveQuantityFields';
import { StockPreview } from './StockPreview';

interface MaterialMoveFormProps {
  project: Project;
  initialValues: MoveFormValues;
  /** The move to correct. Without it, the form records a new one. */
  storedMove?: MaterialMove;
}

const USER_CHANGE = { shouldDirty: true };

export function MaterialMoveForm({ project, initialValues, storedMove }: MaterialMoveFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const today = useToday();
  const form = useSchemaForm(moveFormSchema, initialValues);
  const { control } = form;
  const [name, quantity, direction, day] = useWatch({ control, name: ['name', 'quantity', 'direction', 'day'] });
  const previewedMove = name.trim() === '' ? undefined : parseMoveForm({ name, quantity, direction, day });
  const { allowLeaving, leaveSheet } = useLeaveGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveValues(values: MoveFormValues): Promise<void> {
    const fields = parseMoveForm(values);
    if (!fields) return;
    if (storedMove) await updateMaterialMove(runtime, storedMove, fields);
    else await createMaterialMove(runtime, project.id, fields);
    closeForm();
  }

  function selectMaterial(material: KnownMaterial): void {
    form.setValue('name', material.name, USER_CHANGE);
    form.setValue('quantity', { ...quantity, unit: material.unit }, USER_CHANGE);
    form.clearErrors();
    form.setFocus('quantity');
  }

  const submitForm = useAction(() => form.handleSubmit(saveValues)());
  const saveLabel = storedMove ? t('materials.saveCorrection') : t(`materials.saveMove.${direction}`);

  return (
    <>
      <NavigationBar
        title={t(`materials.${storedMove ? 'correctMove' : 'newMove'}.${direction}`)}
        subtitle={project.name}
        leaveAction="close"
        trailing={storedMove && <DeleteMoveButton move={storedMove} onDeleted={closeForm} />}
      />
      <FormBody actions={<Button label={saveLabel} isBusy={submitForm.isPending} onPress={submitForm.mutate} />}>
        <SegmentedControl
          options={[
            { value: 'used', label: t('materials.directions.used'), icon: Minus },
            { value: 'in', label: t('materials.directions.in'), icon: Plus },
          ]}
          value={direction}
          onChange={(value) => form.setValue('direction', value, USER_CHANGE)}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('materials.name')}
          placeholder={t('materials.namePlaceholder')}
          isWrapping
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('quantity')}
        />
        <MaterialSuggestions projectId={project.id} name={name} unit={quantity.unit} onSelect={selectMaterial} />
        <MoveQuantityFields control={control} />
        <DayField
          label={t('materials.day')}
          value={day}
          maximum={today}
          onChange={(value) => form.setValue('day', value, USER_CHANGE)}
        />
        {previewedMove && <StockPreview projectId={project.id} move={previewedMove} replacedMove={storedMove} />}
      </FormBody>
      {leaveSheet}
    </>
  );
}
