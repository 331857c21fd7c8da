import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStyles, type Look } from '../theme/look';
import CrashGuard from './CrashGuard';

/** The window: it ends above the on-screen keyboard, so no screen or sheet has to avoid that itself. */
export default function Frame({ children }: { children: ReactNode }) {
  const styles = useStyles(styleSheet);
  return (
    <GestureHandlerRootView style={styles.page}>
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <CrashGuard>{children}</CrashGuard>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
