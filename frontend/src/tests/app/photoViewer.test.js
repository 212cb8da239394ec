import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand';
import { createDeviceFakes } from '../../../../dev/device-fakes';
import { PhotoViewer } from '../../components/PhotoViewer';
import { AppStateContext } from '../../context/AppStateContext';
import { ServicesContext } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeProvider';
import { createTranslator } from '../../i18n/createTranslator';

const SOURCES = ['first', 'second', 'third'].map((name) => ({ uri: `file:///${name}.jpg` }));

afterEach(() => act(() => onlineManager.setOnline(true)));

/** Renders the viewer, and returns a function that renders it again with other props. */
async function renderViewer({ isRightToLeft = false, ...props } = {}) {
  const services = createDeviceFakes();
  services.layoutDirection.setRightToLeft(isRightToLeft);
  const appState = { settingsStore: createStore(() => ({ appearance: 'light' })) };
  const translator = createTranslator('en');
  const createTree = (overrides) => (
    <ServicesContext value={services}>
      <AppStateContext value={appState}>
        <I18nextProvider i18n={translator}>
          <ThemeProvider>
            <PhotoViewer sources={SOURCES} isVisible {...props} {...overrides} />
          </ThemeProvider>
        </I18nextProvider>
      </AppStateContext>
    </ServicesContext>
  );
  render(createTree());
  await act(async () => {});
  return (overrides) => act(async () => screen.rerender(createTree(overrides)));
}

function emitImageEvent(eventName, nativeEvent) {
  const image = within(screen.getByRole('img')).getByTestId('viewer-photo');
  return act(async () => fireEvent(image, eventName, { nativeEvent }));
}

function loadPhoto() {
  return emitImageEvent('load', { source: { width: 1600, height: 1200 } });
}

function performGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function swipePager(translationX) {
  return performGesture('pager-swipe', [{ translationX: 0 }, { translationX, velocityX: 0 }]);
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function toggleZoomWithScreenReader() {
  const event = { nativeEvent: { actionName: 'toggleZoom' } };
  return act(async () => fireEvent(screen.getByRole('img'), 'accessibilityAction', event));
}

function getZoomActionLabel() {
  return screen.getByRole('img').props.accessibilityActions[0].label;
}

test('a screen reader sees only the photo at initialIndex', async () => {
  await renderViewer({ initialIndex: 1 });

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2 of 3');
});

test.each([
  { isRightToLeft: false, translationX: -400, counter: '3 of 3' },
  { isRightToLeft: false, translationX: 400, counter: '1 of 3' },
  { isRightToLeft: true, translationX: 400, counter: '3 of 3' },
  { isRightToLeft: true, translationX: -400, counter: '1 of 3' },
])(
  'with isRightToLeft $isRightToLeft, a swipe of $translationX from photo 2 shows $counter',
  async ({ isRightToLeft, translationX, counter }) => {
    await renderViewer({ initialIndex: 1, isRightToLeft });

    await swipePager(translationX);

    expect(screen.getByText(counter)).toBeOnTheScreen();
  },
);

test('the arrow moves to the last photo and is then disabled', async () => {
  await renderViewer({ initialIndex: 1 });

  await pressButton('Next photo');

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 3 of 3');
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('a single photo has no counter', async () => {
  await renderViewer({ sources: [SOURCES[0]] });

  expect(screen.queryByText('1 of 1')).toBeNull();
});

test('each opening starts at its initialIndex', async () => {
  const rerenderViewer = await renderViewer();
  await rerenderViewer({ isVisible: false });

  await rerenderViewer({ initialIndex: 2 });

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('Close calls onClose', async () => {
  const onClose = jest.fn();
  await renderViewer({ onClose });

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['photo-double-tap', [{ x: 100, y: 100 }]],
  ['photo-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2, focalX: 100, focalY: 100 }]],
])('the %s gesture zooms in', async (testId, events) => {
  await renderViewer({ sources: [SOURCES[0]] });
  await loadPhoto();

  await performGesture(testId, events);

  expect(getZoomActionLabel()).toBe('Zoom out');
});

test('a drag on a zoomed photo does not change the photo', async () => {
  await renderViewer();
  await loadPhoto();
  await toggleZoomWithScreenReader();

  await swipePager(-400);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('leaving a photo resets its zoom', async () => {
  await renderViewer();
  await loadPhoto();
  await toggleZoomWithScreenReader();

  await pressButton('Next photo');
  await pressButton('Previous photo');

  expect(getZoomActionLabel()).toBe('Zoom in');
});

test('the progress indicator shows until the photo has loaded', async () => {
  await renderViewer();
  const indicator = screen.getByRole('progressbar');

  await loadPhoto();

  expect(indicator).not.toBeOnTheScreen();
});

test.each([
  [true, 'This photo can’t be loaded'],
  [false, 'Needs a connection'],
])('with isOnline %s, a failed photo says "%s"', async (isOnline, message) => {
  onlineManager.setOnline(isOnline);
  await renderViewer();

  await emitImageEvent('error', { error: 'failed' });

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('Retry loads a failed photo again', async () => {
  await renderViewer();
  await emitImageEvent('error', { error: 'failed' });

  await pressButton('Retry');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
