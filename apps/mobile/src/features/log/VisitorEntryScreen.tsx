import { formattedLogSchemas, type Visitor, VISITOR_ROLES, visitorFieldSchemas } from '@logbook/domain';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/input/Button';
import { ChoiceChip } from '../../ui/input/ChoiceChip';
import { ChoiceGrid } from '../../ui/input/ChoiceGrid';
import { FormTextField } from '../../ui/input/FormTextField';
import { SignaturePad } from '../../ui/input/SignaturePad';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { FormBody } from '../../ui/layout/FormBody';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Text } from '../../ui/Text';
import { createVisitorEntry } from './visitor/create-visitor-entry';
import { useSignedForm } from './visitor/use-signed-form';
import { VisitorFrame } from './visitor/VisitorFrame';

const visitorFormSchema = Joi.object<Omit<Visitor, 'strokes'> & { formalText: string }, true>({
  ...visitorFieldSchemas,
  formalText: formattedLogSchemas.formalText,
});

export function VisitorEntryScreen({ route: { params: target } }: ScreenProps<'VisitorEntry'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useSchemaForm(visitorFormSchema, { name: '', role: 'supervisor', organization: '', formalText: '' });
  const { control } = form;
  const { value: selectedRole, onChange: selectRole } = useController({ control, name: 'role' }).field;
  const { padProps, isSaved, submitForm } = useSignedForm(form, ({ formalText, ...visitor }, strokes) =>
    createVisitorEntry(runtime, { ...target, formalText, visitor: { ...visitor, strokes } }),
  );

  return (
    <VisitorFrame title={t('visitor.title')} target={target} isSaved={isSaved}>
      <FormBody
        actions={<Button label={t('visitor.signAndSave')} isBusy={submitForm.isPending} onPress={submitForm.mutate} />}
      >
        <SectionHeader title={t('visitor.whoAreYou')} />
        <ChoiceGrid>
          {VISITOR_ROLES.map((role) => (
            <ChoiceChip
              key={role}
              label={t(`visitor.roles.${role}`)}
              isSelected={role === selectedRole}
              onPress={() => selectRole(role)}
            />
          ))}
        </ChoiceGrid>
        <FormTextField
          control={control}
          name="name"
          label={t('visitor.name')}
          isWrapping
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormTextField
          control={control}
          name="organization"
          label={t('visitor.organization')}
          isWrapping
          placeholder={t('common.optional')}
          autoComplete="off"
        />
        <SectionHeader title={t('visitor.yourEntry')} />
        <FormTextField
          control={control}
          name="formalText"
          label={t('visitor.text')}
          placeholder={t('visitor.textPlaceholder')}
          multiline
          scrollEnabled={false}
          style={{ minHeight: 96 }}
        />
        <Text variant="detail" color="textSecondary">
          {t('visitor.lockHint')}
        </Text>
        <SignaturePad label={t('visitor.yourSignature')} {...padProps} />
      </FormBody>
    </VisitorFrame>
  );
}
