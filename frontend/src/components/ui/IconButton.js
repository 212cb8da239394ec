import { StyleSheet } from 'react-native';
import { radius, size } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, iconSize = 22, style, children, ...touchProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchProps}>
      <Icon name={icon} size={iconSize} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
