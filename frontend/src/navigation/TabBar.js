import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useStyles } from '../context/ThemeProvider';
import { radius, size, space } from '../theme/tokens';

/** iOS has no trait for "tab", and would read it as plain text. */
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const ICON_BY_ROUTE_NAME = {
  Payments: 'receipt',
  Expenses: 'pie-chart',
  Home: 'home',
  Incidents: 'construct',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'muted';
        const icon = ICON_BY_ROUTE_NAME[route.name];
        const label = t(`common.tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.iconBox, isActive && styles.activeIconBox]}>
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <AppText
              variant={isActive ? 'tabLabelStrong' : 'tabLabel'}
              color={color}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingTop: space.sm,
      paddingHorizontal: space.xs,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {
      flexGrow: 1,
      flexBasis: 'auto',
      minWidth: 56,
      minHeight: size.touchTarget,
      alignItems: 'center',
      gap: space.xxs,
    },
    iconBox: {
      width: 48,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
    },
    activeIconBox: { backgroundColor: colors.activeTab },
  });
