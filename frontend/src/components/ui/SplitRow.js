import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

/** Places its children at the start and the end of a line, and wraps when they do not fit. */
export function SplitRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xxs,
  },
});
