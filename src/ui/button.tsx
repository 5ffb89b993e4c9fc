import type { ReactElement } from 'react';

import { Icon, type IconShape } from './icon';
import { useRoom } from './layout';
import { Text, type Tone } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.tomato },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  quiet: { minHeight: 44, paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: colors.tomato },
  icon: { alignItems: 'center', borderRadius: radius.round },
  washed: { backgroundColor: colors.tomatoWash },
  grow: { flexGrow: 1 },
}));

const TONES = { primary: 'onTomato', secondary: 'ink', quiet: 'leaf', danger: 'tomato' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** A screen has one `primary` button. */
  kind?: keyof typeof TONES;
  icon?: IconShape;
  /** Shorter words to show, where the label says more for a screen reader. */
  text?: string;
  grow?: boolean;
}

export function Button({ kind = 'secondary', icon, text, grow, style, ...props }: ButtonProps): ReactElement {
  const { cramped } = useRoom();
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[kind], grow && styles.grow, style]}>
      {icon && !cramped && <Icon shape={icon} tone={TONES[kind]} size={20} />}
      <Text variant="strong" tone={TONES[kind]} align="center">
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconShape;
  tone?: Tone;
  /** Sets it on a tomato-tinted disc. */
  washed?: boolean;
}

export function IconButton({ icon, tone, washed, style, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.icon, washed && styles.washed, style]}>
      <Icon shape={icon} tone={washed ? 'tomato' : tone} />
    </Touchable>
  );
}
