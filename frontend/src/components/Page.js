import { View } from 'react-native';
import { useTheme } from '../context/ThemeProvider';

/** Fills its parent with the page colour. */
export function Page({ children }) {
  return <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>{children}</View>;
}
