import { lightColors, radius, size, space } from '@dwira/frontend/src/theme/tokens';
import { createTypography } from '@dwira/frontend/src/theme/typography';
import { useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { startPushRelay } from '../push-relay.js';

const APP_ICON = require('@dwira/frontend/assets/images/icon.png');
const BANNER_DURATION_MS = 10_000;

/** Stands in for the system's banner: shows the gateway fake's pushes, and passes them to `push`. */
export function PushBanner({ push, gatewayUrl }) {
  const [visiblePush, setVisiblePush] = useState(null);

  useEffect(() => {
    function receivePush(relayedPush) {
      if (!push.isRegistered()) return;
      push.emitReceive(relayedPush.payload);
      setVisiblePush(relayedPush);
    }
    return startPushRelay({ gatewayUrl, token: push.getToken(), onPush: receivePush });
  }, [push, gatewayUrl]);

  useEffect(() => {
    if (!visiblePush) return undefined;
    const timerId = setTimeout(() => setVisiblePush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [visiblePush]);

  if (!visiblePush) return null;

  function openPush() {
    setVisiblePush(null);
    push.emitOpen(visiblePush.payload);
  }

  return (
    <Pressable role="button" testID="push-banner" onPress={openPush} style={styles.banner}>
      <Image source={APP_ICON} style={styles.icon} />
      <View style={styles.text}>
        <Text style={styles.title}>{visiblePush.title}</Text>
        <Text style={styles.message}>{visiblePush.message}</Text>
      </View>
    </Pressable>
  );
}

const typography = createTypography('en');

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: space.sm,
    start: space.sm,
    end: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.sheet,
    backgroundColor: lightColors.card,
    boxShadow: `0 6px 24px ${lightColors.scrim}`,
  },
  icon: { width: size.iconTile, height: size.iconTile, borderRadius: radius.control },
  text: { flex: 1 },
  title: { ...typography.bodyStrong, color: lightColors.heading },
  message: { ...typography.secondary, color: lightColors.secondary },
});
