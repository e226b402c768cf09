import { formatSiteAddress } from '@logbook/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { FieldError } from '../../../ui/input/FieldFrame';
import { FormTextField } from '../../../ui/input/FormTextField';
import { IconButton } from '../../../ui/input/IconButton';
import { AddressSearchSheet } from './AddressSearchSheet';
import type { ProjectFormValues } from './project-form';
import { SiteMapPicker } from './SiteMapPicker';
import type { PinActions } from './use-pin-actions';

interface SiteFieldsProps {
  form: UseFormReturn<ProjectFormValues>;
  pinActions: PinActions;
}

/** The address, pin and radius. */
export function SiteFields({
  form,
  pinActions: { isPinAutomatic, movePin, selectMatch },
}: SiteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: pinField, fieldState: pinState } = useController({ control: form.control, name: 'pin' });
  const { field: radiusField } = useController({ control: form.control, name: 'radiusM' });
  const { fieldState: addressState } = useController({ control: form.control, name: 'address' });
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('projects.address')}
        isWrapping
        placeholder={pinField.value ? formatSiteAddress({ ...pinField.value, address: '' }) : undefined}
        enterKeyHint="search"
        trailing={
          <IconButton
            icon={Search}
            color="textSecondary"
            label={t('projects.searchAddress')}
            onPress={() => setIsSearchOpen(true)}
          />
        }
        onSubmitEditing={() => setIsSearchOpen(true)}
      />
      {isPinAutomatic && addressState.isDirty && (
        <Notice tone="warning" icon={MapPin} text={t('projects.pinNotMoved')} />
      )}
      <FieldError text={pinState.error && t('projects.pinRequired')} />
      <SiteMapPicker
        pin={pinField.value}
        radiusM={radiusField.value}
        onPinChange={(pin) => void movePin(pin)}
        onRadiusChange={radiusField.onChange}
      />
      {isSearchOpen && (
        <AddressSearchSheet
          initialQuery={form.getValues('address')}
          onSelect={selectMatch}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}
