import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/ui/Touchable';
import { useStyles } from '../../context/ThemeProvider';
import { radius, space } from '../../theme/tokens';

const TILE_SIZE = 72;

/** A square button that shows the image `source`, or `children` in its place. */
export function PhotoTile({ label, source, onError, style, children, ...touchProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} style={[styles.tile, style]} {...touchProps}>
      {source && (
        <Image
          testID="photo-thumbnail"
          source={source}
          contentFit="cover"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Touchable>
  );
}

export function PhotoTileRow({ children }) {
  return <View style={useStyles(createStyles).row}>{children}</View>;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
    tile: {
      minWidth: TILE_SIZE,
      minHeight: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.xs,
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: colors.skeleton,
    },
  });
