import { type AddressMatch, type Coordinates, ENDPOINTS, matchesQuery } from '@logbook/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useRuntime } from '../../../data/runtime-context';
import { findLocationFix } from '../../../platform/find-location-fix';
import { requestLocationOnce } from '../../../platform/request-location-once';
import type { ProjectFormValues } from './project-form';

export interface PinActions {
  /** Whether the pin is still the phone's position, which the user did not choose. */
  isPinAutomatic: boolean;
  /** Also suggests an address, but never replaces one that the user typed. */
  movePin: (pin: Coordinates) => Promise<void>;
  selectMatch: (match: AddressMatch) => void;
  /** Resolves at once if there is a pin, and otherwise when the search for the phone's position has ended. */
  waitForInitialPin: () => Promise<void>;
}

/** Manages the pin and the address of `form`. A form without a pin starts at the phone's position. */
export function usePinActions(form: UseFormReturn<ProjectFormValues>): PinActions {
  const { api, services } = useRuntime();
  const { field: pinField, fieldState: pinState } = useController({ control: form.control, name: 'pin' });
  const [hadNoPin] = useState(pinField.value === null);
  const suggestedAddressRef = useRef('');
  const initialPinRef = useRef(Promise.resolve());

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
    if (pinField.value) return;
    await requestLocationOnce(services.permissions);

    const fix = await findLocationFix(services);
    if (!fix || form.getValues('pin')) return;
    // The phone's position and its address become defaults, so that leaving an untouched form asks nothing.
    form.resetField('pin', { defaultValue: { lat: fix.lat, lng: fix.lng } });
    void movePin(fix).then(() => {
      const address = form.getValues('address');
      if (address === suggestedAddressRef.current) form.resetField('address', { defaultValue: address });
    });
  });
  useEffect(() => {
    initialPinRef.current = setInitialPin();
  }, []);

  async function waitForInitialPin(): Promise<void> {
    if (!form.getValues('pin')) await initialPinRef.current;
  }

  const isPinAutomatic = hadNoPin && pinField.value !== null && !pinState.isDirty;
  return { isPinAutomatic, movePin, selectMatch, waitForInitialPin };
}
