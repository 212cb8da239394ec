import { reloadAppAsync } from 'expo';
import * as ScreenCapture from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, I18nManager, Platform } from 'react-native';
import { createAppearanceService } from '../../services/device/appearance';
import { createLayoutDirectionService } from '../../services/device/layoutDirection';
import { createScreenPrivacyService } from '../../services/device/screenPrivacy';
import { createSplashScreenService } from '../../services/device/splashScreen';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('layoutDirection', () => {
  test.each([true, false])('isRightToLeft follows an I18nManager.isRTL of %s', (isRTL) => {
    jest.replaceProperty(I18nManager, 'isRTL', isRTL);

    expect(createLayoutDirectionService().isRightToLeft()).toBe(isRTL);
  });

  test.each([true, false])('both flags are set to %s before the reload', async (isRightToLeft) => {
    const calls = [];
    jest.spyOn(I18nManager, 'allowRTL').mockImplementation((value) => calls.push(['allow', value]));
    jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => calls.push(['force', value]));
    reloadAppAsync.mockImplementation(() => calls.push(['reload']));

    await createLayoutDirectionService().reloadWithDirection(isRightToLeft);

    expect(calls).toEqual([['allow', isRightToLeft], ['force', isRightToLeft], ['reload']]);
  });
});

test.each([
  ['automatic', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the colour scheme %s is applied as %s', (colorScheme, expectedColorScheme) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createAppearanceService().setColorScheme(colorScheme);

  expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedColorScheme);
});

describe('splashScreen', () => {
  test('creating the service keeps the splash screen visible', () => {
    createSplashScreenService();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('hide hides the splash screen', () => {
    createSplashScreenService().hide();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

test.each(
  Platform.select({
    ios: [
      [true, 'enableAppSwitcherProtectionAsync'],
      [false, 'disableAppSwitcherProtectionAsync'],
    ],
    android: [
      [true, 'preventScreenCaptureAsync'],
      [false, 'allowScreenCaptureAsync'],
    ],
  }),
)('screenPrivacy.setEnabled(%s) calls %s', async (isEnabled, expectedFunctionName) => {
  await createScreenPrivacyService().setEnabled(isEnabled);

  expect(ScreenCapture[expectedFunctionName]).toHaveBeenCalledTimes(1);
});
