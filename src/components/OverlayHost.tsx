import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const ModalCountContext = createContext<((change: 1 | -1) => void) | null>(null);

/** Draws sheets and dialogs above `children`. TalkBack ignores `aria-modal`, so `children` are hidden from it meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [modalCount, changeModalCount] = useReducer((count: number, change: 1 | -1) => count + change, 0);

  return (
    <ModalCountContext value={changeModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
}

/**
 * A portal whose content is modal. When a notification or a link opens another screen, the content is unmounted until
 * its own screen is focused again, so the caller's state, such as typed text, survives.
 */
export function ModalPortal({ children }: { children: ReactNode }): ReactNode {
  const changeModalCount = use(ModalCountContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    changeModalCount?.(1);
    return () => changeModalCount?.(-1);
  }, [changeModalCount, isFocused]);

  return isFocused && <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
