import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import type { FieldProps } from './field';
import { Icon } from './icon';
import { TextBox } from './text-field';
import { radius, space, TARGET } from './tokens';

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { minHeight: TARGET, paddingLeft: 40, paddingRight: TARGET, borderRadius: radius.round },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

export function SearchField({ label, value, onChange }: FieldProps<string>): ReactElement {
  return (
    <View style={styles.frame}>
      <TextBox
        label={label}
        placeholder={label}
        role="searchbox"
        value={value}
        onChange={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon shape={Search} tone="muted" size={20} />
      </View>
      {value !== '' && (
        <IconButton label="Clear search" icon={X} onPress={() => onChange('')} style={styles.clear} />
      )}
    </View>
  );
}
