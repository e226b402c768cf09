import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { AppPlatform } from '../../src/platform/app-platform';
import type { DateTimePickerProps, ImageProps, SiteMapProps } from '../../src/platform/native-views';
import { createTestServices, type TestServices, type TestServicesOptions } from './create-test-services';

// Each fake view passes its props to a host view, so that a test can read them and fire their events:
// `await fireEvent(screen.getByTestId('site-map'), 'centerChange', { lat: 48, lng: 17 })`.

function FakeSiteMap(props: SiteMapProps): ReactElement {
  return <View testID="site-map" {...props} />;
}

function FakeImage(props: ImageProps): ReactElement {
  return <View testID="image" {...props} />;
}

function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" {...props} />;
}

export function createTestPlatform(options?: TestServicesOptions): AppPlatform & TestServices {
  return {
    ...createTestServices(options),
    views: {
      SiteMap: FakeSiteMap,
      Image: FakeImage,
      DateTimePicker: FakeDateTimePicker,
      dateTimePickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
    },
  };
}
