import { jest } from '@jest/globals';
import { type Ref, useImperativeHandle } from 'react';
import { View, type ViewProps } from 'react-native';

export const fakeCamera = { easeTo: jest.fn() };

function FakeMap(props: ViewProps) {
  return <View testID="map" {...props} />;
}

function FakeCamera({ ref }: { ref: Ref<typeof fakeCamera> }) {
  useImperativeHandle(ref, () => fakeCamera);
  return null;
}

jest.doMock('@maplibre/maplibre-react-native', () => ({ Map: FakeMap, Camera: FakeCamera }));
