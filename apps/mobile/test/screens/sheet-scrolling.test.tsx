import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { ScrollView, type ScrollViewInstance, View, type ViewInstance } from 'react-native';
import { openTab, selectMenuItem } from './support/navigation-steps';
import { renderApp } from './support/render-app';
import { sendEvent } from './support/user-steps';

const measureLayout = jest.spyOn(View.prototype as ViewInstance, 'measureLayout');
const scrollTo = jest.spyOn(ScrollView.prototype as ScrollViewInstance, 'scrollTo');

describe('a sheet', () => {
  afterEach(() => {
    measureLayout.mockReset();
  });

  test('scrolls to its focused field when the keyboard shrinks it', async () => {
    await renderApp();
    await openTab('Attendance');
    await selectMenuItem('Add worker');
    await sendEvent(screen.getByLabelText('Trade (optional)'), 'focus');
    measureLayout.mockImplementation((_container, onMeasure) => onMeasure(0, 300, 328, 60));

    await sendEvent(screen.getByTestId('sheet-body'), 'layout', { nativeEvent: { layout: { height: 100 } } });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 264 });
  });
});
