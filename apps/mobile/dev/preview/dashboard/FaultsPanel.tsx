import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { fetchJson } from '../dev-api';
import { SwitchField } from './SwitchField';

interface Faults {
  isFormatterFailing: boolean;
  isWeatherFailing: boolean;
}

export function FaultsPanel(): ReactElement {
  const faultsQuery = useQuery({ queryKey: ['faults'], queryFn: () => fetchJson<Faults>('GET', '/dev/faults') });
  const faultsMutation = useMutation({
    mutationFn: (faults: Faults) => fetchJson<Faults>('PUT', '/dev/faults', faults),
    onSettled: () => faultsQuery.refetch(),
  });
  const faults = faultsQuery.data;
  const error = faultsQuery.error ?? faultsMutation.error;

  return (
    <section className="panel">
      <h2>Server</h2>
      {faults && (
        <>
          <SwitchField
            label="Formatter fails"
            value={faults.isFormatterFailing}
            onChange={(isFormatterFailing) => faultsMutation.mutate({ ...faults, isFormatterFailing })}
          />
          <SwitchField
            label="Weather source fails"
            value={faults.isWeatherFailing}
            onChange={(isWeatherFailing) => faultsMutation.mutate({ ...faults, isWeatherFailing })}
          />
        </>
      )}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
