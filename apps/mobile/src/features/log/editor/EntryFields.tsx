import type { LogEntry, StockMove } from '@logbook/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tractor from 'lucide-react-native/icons/tractor';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { IconRow } from '../../../ui/layout/IconRow';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { PhotoLinkField } from '../../photos/PhotoLinkField';
import { ObservedWeatherSheet } from '../weather/ObservedWeatherSheet';
import { getWeatherIcon } from '../weather/weather-icons';
import { formatWeather } from '../weather/weather-text';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import type { EntryForm } from './entry-form';
import { EntryTextField } from './EntryTextField';
import { MachinesSheet } from './MachinesSheet';
import { MaterialsSection } from './MaterialsSection';

interface EntryFieldsProps {
  entry: Pick<LogEntry, 'id' | 'projectId' | 'day'>;
  form: EntryForm;
  /** The moves of a saved entry, which saving `form` replaces. */
  savedMoves?: StockMove[];
  rawTranscript: string;
  /** A row above the address. */
  projectRow?: ReactNode;
  addressText: string;
  /** Set after the first attempt to save. */
  showsErrors: boolean;
  onChange: (changes: Partial<EntryForm>) => void;
}

/** The text, materials, machines, weather, address and photos of an entry. */
export function EntryFields({
  entry,
  form,
  savedMoves = [],
  rawTranscript,
  projectRow,
  addressText,
  showsErrors,
  onChange,
}: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'machines' | 'weather' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <EntryTextField
        formalText={form.formalText}
        rawTranscript={rawTranscript}
        showsErrors={showsErrors}
        onChange={(formalText) => onChange({ formalText })}
      />
      <MaterialsSection
        projectId={entry.projectId}
        rows={form.materials}
        savedMoves={savedMoves}
        showsErrors={showsErrors}
        onChange={(materials) => onChange({ materials })}
      />
      <ListGroup leadingWidth={24}>
        <IconRow
          isValueEmphasized
          icon={Tractor}
          title={t('log.machines')}
          value={form.machines.join(', ') || t('log.noMachines')}
          onPress={() => setOpenSheet('machines')}
        />
        <IconRow
          isValueEmphasized
          icon={getWeatherIcon(form.weather)}
          title={t('weather.title')}
          value={formatWeather(form.weather, t, language)}
          onPress={() => setOpenSheet('weather')}
        />
        {projectRow}
        <IconRow isValueEmphasized icon={MapPin} title={t('projects.address')} value={addressText} />
      </ListGroup>
      <WeatherAttribution readings={[form.weather]} />
      <PhotoLinkField entry={entry} photoIds={form.photoIds} onChange={(photoIds) => onChange({ photoIds })} />
      {openSheet === 'machines' && (
        <MachinesSheet machines={form.machines} onChange={(machines) => onChange({ machines })} onClose={closeSheet} />
      )}
      {openSheet === 'weather' && (
        <ObservedWeatherSheet weather={form.weather} onSave={(weather) => onChange({ weather })} onClose={closeSheet} />
      )}
    </>
  );
}
