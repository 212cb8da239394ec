import { View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';

export function Divider({ color = 'border' }) {
  return <View style={{ height: 1, backgroundColor: useTheme().colors[color] }} />;
}
