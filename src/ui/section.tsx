import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  header: { justifyContent: 'space-between' },
  fold: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Row wrap style={useStyles().header}>
        <Text variant="heading">{title}</Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** Folds away what is seldom needed. `open` holds it open, as when a field inside has an error. */
export function Fold({
  label,
  open,
  children,
}: {
  label: string;
  open?: boolean;
  children: ReactNode;
}): ReactElement {
  const [unfolded, setUnfolded] = useState(Boolean(open));
  if (open && !unfolded) setUnfolded(true);
  return (
    <Column gap="lg">
      <Button
        kind="quiet"
        label={label}
        icon={unfolded ? ChevronUp : ChevronDown}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={useStyles().fold}
      />
      {unfolded && children}
    </Column>
  );
}
