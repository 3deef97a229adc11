import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { createStore, useStore } from '@/services/store';
import { FormScrollView } from './form/reveal-error';
import { layout } from './layout';
import { Footer } from './Screen';
import { SheetMotion } from './SheetMotion';
import { Text } from './Text';

interface FrameProps {
  title: string;
  onClose: () => void;
  /** Beside the title, such as a quiet Reset button. */
  action?: ReactNode;
  children: ReactNode;
}

function Frame({ title, action, onClose, children }: FrameProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const handle = (
    <View collapsable={false} style={layout.gutter}>
      <View style={styles.grip} />
      <View style={[layout.row, styles.titleRow]}>
        <Text
          variant="headline"
          heading={2}
          numberOfLines={3}
          maxFontSizeMultiplier={1.5}
          style={layout.fill}
        >
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.outside, { minHeight: top + sizes.target }]}
        />
        <SheetMotion
          handle={handle}
          onClose={onClose}
          style={[layout.column, styles.panel, { paddingBottom: bottom }]}
        >
          {children}
        </SheetMotion>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface BodyProps {
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetBody({ footer, children }: BodyProps) {
  return (
    <>
      <FormScrollView style={styles.scroller} contentContainerStyle={styles.body}>
        {children}
      </FormScrollView>
      {footer ? <Footer>{footer}</Footer> : <View style={styles.end} />}
    </>
  );
}

/** A sheet that a screen owns. Its content is mounted only while it is visible. */
export function Sheet({
  visible,
  footer,
  children,
  ...frame
}: Omit<FrameProps, 'children'> & BodyProps & { visible: boolean }) {
  if (!visible) return null;
  return (
    <Frame {...frame}>
      <SheetBody footer={footer}>{children}</SheetBody>
    </Frame>
  );
}

const shown = createStore<{ title: string; body: ReactNode } | null>(null);

/** Shows a `SheetBody` from anywhere. It replaces the one before in the same modal, since iOS cannot swap two at once. */
export const openSheet = (title: string, body: ReactNode) => shown.set({ title, body });

export const closeSheet = () => shown.set(null);

export function SheetHost() {
  const sheet = useStore(shown);
  useEffect(() => closeSheet, []);
  return (
    sheet && (
      <Frame title={sheet.title} onClose={closeSheet}>
        {sheet.body}
      </Frame>
    )
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  grip: {
    width: 36,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radii.round,
    alignSelf: 'center',
    backgroundColor: colors.edge,
  },
  titleRow: { minHeight: sizes.target },
  action: { marginRight: -space.sm },
  scroller: { flexGrow: 0 },
  body: { paddingHorizontal: space.gutter, paddingVertical: space.xs, gap: space.md },
  end: { height: space.lg },
});
