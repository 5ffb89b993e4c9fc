import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { useTextScale } from './text-size';
import { space } from './tokens';

/** `wide` has room for two columns. `cramped` has large text on a small screen, where rows must stack. */
export function useRoom(): { wide: boolean; cramped: boolean } {
  const width = useWindowDimensions().width / useTextScale();
  return { wide: width >= 840, cramped: width < 280 };
}

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the spare room in its parent. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gap && { gap: space[gap] }, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** Equal columns side by side, which stack when the text is large, or with `when="wide"` on any phone. */
export function Columns({
  children,
  when,
}: {
  children: (ReactElement | null | false)[];
  when?: 'wide';
}): ReactElement {
  const room = useRoom();
  const across = when === 'wide' ? room.wide : !room.cramped;
  return (
    <View style={{ flexDirection: across ? 'row' : 'column', gap: when === 'wide' ? space.xl : space.md }}>
      {children.map(
        (child, index) =>
          child && (
            <Column key={index} grow={across}>
              {child}
            </Column>
          ),
      )}
    </View>
  );
}
