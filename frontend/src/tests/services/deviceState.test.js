import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import { createAppStateService } from '../../services/device/appState';
import { createClockService } from '../../services/device/clock';
import { createLocalizationService } from '../../services/device/localization';
import { createNetworkService } from '../../services/device/network';
import { mockAppState } from '../support/mockAppState';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

afterEach(() => {
  jest.useRealTimers();
});

test('the clock returns epoch milliseconds', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(createClockService().getCurrentTime()).toBe(1_800_000_000_000);
});

test('language codes keep the order of preference and omit unknown ones', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ar' },
    { languageCode: null },
    { languageCode: 'fr' },
  ]);

  expect(createLocalizationService().getLanguageCodes()).toEqual(['ar', 'fr']);
});

describe('network', () => {
  test('the reachability request is disabled', () => {
    createNetworkService();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: false }, false],
    [{ isConnected: null }, true],
  ])('the state %j is reported as %s', (state, expectedIsConnected) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation((nativeListener) => nativeListener(state));

    createNetworkService().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expectedIsConnected);
  });

  test('unsubscribing removes the NetInfo listener', () => {
    const removeListener = jest.fn();
    NetInfo.addEventListener.mockReturnValue(removeListener);
    const unsubscribe = createNetworkService().subscribe(jest.fn());

    unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});

describe('appState', () => {
  test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
  ])('the native state %s is reported as %s', (nativeState, expectedState) => {
    mockAppState(nativeState);

    expect(createAppStateService().getState()).toBe(expectedState);
  });

  test('a listener receives changes until it unsubscribes', () => {
    const { emitState } = mockAppState();
    const listener = jest.fn();
    const unsubscribe = createAppStateService().subscribe(listener);

    emitState('background');
    unsubscribe();
    emitState('active');

    expect(listener.mock.calls).toEqual([['background']]);
  });
});
