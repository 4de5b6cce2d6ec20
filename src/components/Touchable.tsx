import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says. It should start with the visible text. */
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...pressableProps}
    />
  );
}
