import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';

/** `variant` is "plain", or "summary" for the navy card that holds a screen's main amount. */
export function Card({ variant = 'plain', style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles[variant], style]} {...viewProps} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    plain: {
      padding: space.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    summary: { padding: space.xl, borderRadius: radius.summary, backgroundColor: colors.summary },
  });
