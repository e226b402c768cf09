import { convertToRadians, EARTH_RADIUS_M } from '@logbook/domain';
import { Camera, type CameraRef, Map as MapView, type ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { SiteMapProps } from '../native-views';
import { BUILD_SETTINGS } from './build-settings';

const WORLD_WIDTH_AT_ZOOM_0_DP = 512;
const FITTED_RADIUS_DP = 92;
const COUNTRY_ZOOM = 5.3;

/** Returns the Web Mercator scale at `lat`, in density-independent pixels per metre. */
function calculateScale(lat: number, zoom: number): number {
  return (WORLD_WIDTH_AT_ZOOM_0_DP * 2 ** zoom) / (2 * Math.PI * EARTH_RADIUS_M * Math.cos(convertToRadians(lat)));
}

function calculateFittingZoom(lat: number, radiusM: number | null): number {
  return radiusM === null ? COUNTRY_ZOOM : Math.log2(FITTED_RADIUS_DP / radiusM / calculateScale(lat, 0));
}

/** The circle is an overlay and not a map layer, so it stays under the pin during a pan and needs no tiles. */
export function NativeSiteMap({
  center: { lat, lng },
  radiusM,
  onCenterChange,
  onLoadError,
}: SiteMapProps): ReactElement {
  const fittingZoom = calculateFittingZoom(lat, radiusM);
  const cameraRef = useRef<CameraRef>(null);
  const cameraTargetRef = useRef({ lat, lng, radiusM });
  const [zoom, setZoom] = useState(fittingZoom);

  useEffect(() => {
    const target = cameraTargetRef.current;
    if (target.lat === lat && target.lng === lng && target.radiusM === radiusM) return;
    cameraTargetRef.current = { lat, lng, radiusM };
    cameraRef.current?.easeTo({ center: [lng, lat], zoom: fittingZoom, duration: 280 });
  }, [lat, lng, radiusM, fittingZoom]);

  function handleRegionDidChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    setZoom(nativeEvent.zoom);
    if (!nativeEvent.userInteraction) return;
    const center = { lat: nativeEvent.center[1], lng: nativeEvent.center[0] };
    cameraTargetRef.current = { ...center, radiusM };
    onCenterChange(center);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        mapStyle={BUILD_SETTINGS.mapStyleUrl}
        androidView="texture"
        // Android keeps a parent ScrollView from intercepting a drag only when this is set explicitly.
        dragPan
        // Android does not report the camera move of a double tap as a user interaction.
        doubleTapZoom={false}
        touchRotate={false}
        touchPitch={false}
        logo={false}
        attributionPosition={{ top: 8, right: 8 }}
        onRegionIsChanging={({ nativeEvent }) => setZoom(nativeEvent.zoom)}
        onRegionDidChange={handleRegionDidChange}
        onDidFailLoadingMap={() => onLoadError()}
      >
        <Camera ref={cameraRef} initialViewState={{ center: [lng, lat], zoom: fittingZoom }} />
      </MapView>
      {radiusM !== null && (
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Circle
              cx="50%"
              cy="50%"
              r={radiusM * calculateScale(lat, zoom)}
              fill="#FFD21E"
              fillOpacity={0.26}
              stroke="#14181D"
              strokeWidth={2.5}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}
