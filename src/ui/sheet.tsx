import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Button, IconButton } from './button';
import { useQuestion } from './confirm';
import { Row, useRoom } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    backgroundColor: colors.paper,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  tall: { height: '88%' },
  floating: { borderBottomLeftRadius: radius.card + 6, borderBottomRightRadius: radius.card + 6 },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.sm,
    justifyContent: 'space-between',
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
}));

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Makes it tall, for content that is a `List`. */
  list?: boolean;
  children?: ReactNode;
}

function Panel({
  title,
  onClose,
  footer,
  list,
  children,
  above,
}: SheetProps & { above?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { wide } = useRoom();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centered]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide && styles.floating,
            list && styles.tall,
            { paddingBottom: bottom + space.lg },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          {list ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const useOpenSheets = create<string[]>(() => []);

/** Shows what `confirm` asks. iOS presents a modal only from the topmost one, so each sheet has a host of its own. */
export function QuestionHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const question = useQuestion((state) => state.question);
  const topmost = useOpenSheets((ids) => ids[ids.length - 1] === sheetId);
  if (!question || !topmost) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <Panel
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button label={cancelLabel} onPress={() => answer(false)} />
        </>
      }
    >
      <Text>{message}</Text>
    </Panel>
  );
}

/** A panel over the screen, open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState((ids) => [...ids, id], true);
    return () => useOpenSheets.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return <Panel {...props} above={<QuestionHost sheetId={id} />} />;
}
