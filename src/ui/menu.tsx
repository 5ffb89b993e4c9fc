import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from './button';
import { Icon, type IconShape } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';

export interface MenuItem {
  label: string;
  icon: IconShape;
  onPress: () => void;
  destructive?: boolean;
}

const ITEM = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'flex-start',
  gap: space.md,
  minHeight: 52,
} as const;

/** A button that opens a sheet of further actions. Items that are false are left out. */
export function Menu({
  label,
  items,
  icon = EllipsisVertical,
}: {
  label: string;
  items: (MenuItem | false)[];
  icon?: IconShape;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={icon} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View>
            {items.map(
              (item) =>
                item && (
                  <Touchable
                    key={item.label}
                    label={item.label}
                    style={ITEM}
                    onPress={() => {
                      setOpen(false);
                      item.onPress();
                    }}
                  >
                    <Icon shape={item.icon} tone={item.destructive ? 'tomato' : 'ink'} />
                    <Text tone={item.destructive ? 'tomato' : 'ink'}>{item.label}</Text>
                  </Touchable>
                ),
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}
