import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { fakeCamera } from './fakes/fake-maplibre';
import { NativeSiteMap } from '../../src/platform/native/NativeSiteMap';

const props = { center: { lat: 48, lng: 17 }, radiusM: 200, onCenterChange: jest.fn(), onLoadError: jest.fn() };

function emitRegionChange({ userInteraction }: { userInteraction: boolean }) {
  return fireEvent(screen.getByTestId('map'), 'regionDidChange', {
    nativeEvent: { center: [18, 49], zoom: 15, userInteraction },
  });
}

test('reports the centre after a gesture', async () => {
  await render(<NativeSiteMap {...props} />);

  await emitRegionChange({ userInteraction: true });

  expect(props.onCenterChange).toHaveBeenCalledWith({ lat: 49, lng: 18 });
});

test('does not report a programmatic camera move', async () => {
  await render(<NativeSiteMap {...props} />);

  await emitRegionChange({ userInteraction: false });

  expect(props.onCenterChange).not.toHaveBeenCalled();
});

test('keeps the camera when center is the reported value', async () => {
  await render(<NativeSiteMap {...props} />);
  await emitRegionChange({ userInteraction: true });

  await screen.rerender(<NativeSiteMap {...props} center={{ lat: 49, lng: 18 }} />);

  expect(fakeCamera.easeTo).not.toHaveBeenCalled();
});

test('moves the camera to a new center', async () => {
  await render(<NativeSiteMap {...props} />);

  await screen.rerender(<NativeSiteMap {...props} center={{ lat: 49, lng: 18 }} />);

  expect(fakeCamera.easeTo.mock.calls).toMatchObject([[{ center: [18, 49] }]]);
});

test('zooms to fit a new radius', async () => {
  await render(<NativeSiteMap {...props} />);

  await screen.rerender(<NativeSiteMap {...props} radiusM={1000} />);

  expect(fakeCamera.easeTo.mock.calls).toMatchObject([[{ zoom: expect.closeTo(12.23) }]]);
});

test('reports a style that cannot be loaded', async () => {
  await render(<NativeSiteMap {...props} />);

  await fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');

  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});
