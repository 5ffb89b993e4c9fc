import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
    borderRadius: radius.card + 8,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sunken,
  },
  checked: { borderColor: colors.leaf, backgroundColor: colors.leafWash },
}));

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** Give it with the role `radio` or `checkbox`. */
  checked?: boolean;
  text?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({ checked, text, leading, trailing, style, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-checked={checked} {...props} style={[styles.chip, checked && styles.checked, style]}>
      {checked ? <Icon shape={Check} tone="leaf" size={16} /> : leading}
      <Text variant="label" tone={checked ? 'leaf' : 'ink'}>
        {text ?? props.label}
      </Text>
      {trailing}
    </Touchable>
  );
}
