import { type AddressMatch, type Coordinates, ENDPOINTS, formatSiteAddress, matchesQuery } from '@logbook/domain';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { FieldError } from '../../../ui/input/FieldFrame';
import { FormTextField } from '../../../ui/input/FormTextField';
import { IconButton } from '../../../ui/input/IconButton';
import { findLocationFix } from '../find-location-fix';
import { AddressSearchSheet } from './AddressSearchSheet';
import type { ProjectFormValues } from './project-form';
import { SiteMapPicker } from './SiteMapPicker';

/** The address, pin and radius. Moving the pin suggests an address, but never replaces one that the user typed. */
export function SiteFields({ form }: { form: UseFormReturn<ProjectFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { field: pinField, fieldState: pinState } = useController({ control: form.control, name: 'pin' });
  const { field: radiusField } = useController({ control: form.control, name: 'radiusM' });
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const suggestedAddressRef = useRef('');

  function suggestAddress(address: string): void {
    suggestedAddressRef.current = address;
    form.setValue('address', address, { shouldDirty: true });
  }

  async function movePin({ lat, lng }: Coordinates): Promise<void> {
    pinField.onChange({ lat, lng });
    // A failed lookup leaves the address empty, and the coordinates are shown in its place.
    const result = await api.fetchEndpoint(ENDPOINTS.findAddress, { lat, lng }).catch(() => null);
    const { address, pin } = form.getValues();
    const isTyped = address !== '' && address !== suggestedAddressRef.current;
    if (!isTyped && pin?.lat === lat && pin.lng === lng) suggestAddress(result?.address ?? '');
  }

  function selectMatch(match: AddressMatch): void {
    pinField.onChange({ lat: match.lat, lng: match.lng });
    const address = form.getValues('address');
    if (address === suggestedAddressRef.current || matchesQuery(address, [match.address]))
      suggestAddress(match.address);
  }

  const setInitialPin = useEffectEvent(async () => {
    const fix = pinField.value ? null : await findLocationFix(services);
    if (!fix || form.getValues('pin')) return;

    // The phone's position and its address become defaults, so that leaving an untouched form asks nothing.
    form.resetField('pin', { defaultValue: { lat: fix.lat, lng: fix.lng } });
    await movePin(fix);
    const address = form.getValues('address');
    if (address === suggestedAddressRef.current) form.resetField('address', { defaultValue: address });
  });
  useEffect(() => {
    void setInitialPin();
  }, []);

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('projects.address')}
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
