import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface MeasuredProps extends Omit<ViewProps, 'children'> {
  children(width: number): ReactNode;
}

/** Draws its content once its own width is known. */
export function Measured({ children, ...rest }: MeasuredProps) {
  const [width, setWidth] = useState(0);
  return (
    <View {...rest} onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}>
      {width > 0 && children(width)}
    </View>
  );
}
