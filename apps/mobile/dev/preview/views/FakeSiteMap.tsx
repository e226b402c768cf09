import './views.css';
import { convertToRadians, type Coordinates } from '@logbook/domain';
import { type PointerEvent, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { SiteMapProps } from '../../../src/platform/native-views';
import { DEMO_SITE, LATITUDE_DEGREE_M } from '../../fakes/fake-location-service';
import type { FakeSettingsStore } from '../../fakes/fake-settings';
import { CountryLayer } from './CountryLayer';
import { StreetLayer } from './StreetLayer';

const LONGITUDE_DEGREE_M = LATITUDE_DEGREE_M * Math.cos(convertToRadians(DEMO_SITE.lat));
const COUNTRY_PIXELS_PER_M = 1 / 1300;
const CIRCLE_RADIUS_PX = 92;

interface Drag {
  startX: number;
  startY: number;
  center: Coordinates;
}

export function FakeSiteMap(props: SiteMapProps & { settings: FakeSettingsStore }): ReactElement {
  const { center, radiusM, onCenterChange, onLoadError, settings } = props;
  const [hasTiles] = useState(() => !settings.getState().isAirplaneMode);
  const [drag, setDrag] = useState<Drag | null>(null);
  const reportLoadError = useEffectEvent(onLoadError);

  useEffect(() => {
    if (!hasTiles) reportLoadError();
  }, [hasTiles]);

  const pixelsPerM = radiusM === null ? COUNTRY_PIXELS_PER_M : CIRCLE_RADIUS_PX / radiusM;
  const camera = drag?.center ?? center;

  function projectToPixels({ lat, lng }: Coordinates): { x: number; y: number } {
    return {
      x: (lng - camera.lng) * LONGITUDE_DEGREE_M * pixelsPerM,
      y: (camera.lat - lat) * LATITUDE_DEGREE_M * pixelsPerM,
    };
  }

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ startX: event.clientX, startY: event.clientY, center });
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!drag) return;
    const lat = center.lat + (event.clientY - drag.startY) / pixelsPerM / LATITUDE_DEGREE_M;
    const lng = center.lng - (event.clientX - drag.startX) / pixelsPerM / LONGITUDE_DEGREE_M;
    setDrag({ ...drag, center: { lat, lng } });
  }

  function handleDragEnd(): void {
    if (camera !== center) onCenterChange(camera);
    setDrag(null);
  }

  return (
    <svg
      className="fill-parent site-map"
      data-testid="site-map"
      aria-hidden
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onLostPointerCapture={handleDragEnd}
    >
      <svg x="50%" y="50%" overflow="visible">
        {hasTiles && radiusM === null && <CountryLayer projectToPixels={projectToPixels} />}
        {hasTiles && radiusM !== null && <StreetLayer origin={projectToPixels(DEMO_SITE)} pixelsPerM={pixelsPerM} />}
        {radiusM !== null && (
          <circle r={CIRCLE_RADIUS_PX} fill="#FFD21E" fillOpacity={0.26} stroke="#14181D" strokeWidth={2.5} />
        )}
      </svg>
    </svg>
  );
}
