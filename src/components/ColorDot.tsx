import { View } from 'react-native';
import { useReadableColor } from '../context/theme';

interface ColorDotProps {
  /** A stored colour; it is adjusted for the theme. */
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 8 }: ColorDotProps) {
  const backgroundColor = useReadableColor(color);
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
