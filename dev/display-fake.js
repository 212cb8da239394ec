/** A reload applies the direction, increments `reloadCount` and calls `onReload`. */
export function createLayoutDirectionFake() {
  let isRightToLeft = false;
  let isDirectionLocked = false;
  const fake = {
    isRightToLeft: () => isRightToLeft,
    async reloadWithDirection(nextIsRightToLeft) {
      if (!isDirectionLocked) {
        isRightToLeft = nextIsRightToLeft;
      }
      fake.reloadCount += 1;
      await fake.onReload?.(isRightToLeft);
    },

    reloadCount: 0,
    onReload: null,
    setRightToLeft(nextIsRightToLeft) {
      isRightToLeft = nextIsRightToLeft;
    },
    /** Simulates a device on which a reload does not apply the direction. */
    setDirectionLocked(isLocked) {
      isDirectionLocked = isLocked;
    },
  };
  return fake;
}

export function createAppearanceFake() {
  const fake = {
    setColorScheme(colorScheme) {
      fake.colorScheme = colorScheme;
    },

    colorScheme: 'automatic',
  };
  return fake;
}

export function createSplashScreenFake() {
  const fake = {
    hide() {
      fake.isHidden = true;
    },

    isHidden: false,
  };
  return fake;
}

export function createScreenPrivacyFake() {
  const fake = {
    async setEnabled(isEnabled) {
      fake.isEnabled = isEnabled;
    },

    isEnabled: false,
  };
  return fake;
}

export function createImageCacheFake() {
  const fake = {
    async clear() {
      fake.clearCount += 1;
    },

    clearCount: 0,
  };
  return fake;
}
