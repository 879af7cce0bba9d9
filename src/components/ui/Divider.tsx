import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = createStyleHook((palette) => ({
  line: { height: 1, backgroundColor: palette.inset },
}));
