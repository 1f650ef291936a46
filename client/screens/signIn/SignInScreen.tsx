import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { Colors, Sizes, Spacing } from '@/constants/theme';
import { SchemeContext } from '@/context/SchemeContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { RackDrawing } from './RackDrawing';

/** Navy in both appearances. */
export function SignInScreen(): ReactElement {
  const { t } = useI18n();
  const breakpoint = useBreakpoint();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <SchemeContext value="dark">
      <SafeAreaView style={styles.page}>
        <KeyboardAwareScrollView
          bottomOffset={2 * Sizes.button}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scroll}
        >
          <View style={[styles.parts, breakpoint === 'wide' && styles.sideBySide]}>
            <View style={[styles.part, styles.brand]}>
              <View style={styles.wordmark}>
                <Logo size={64} />
                <View style={styles.words}>
                  <Text variant="title">Rackwalk</Text>
                  <Text color="textSecondary">{t('signIn.tagline')}</Text>
                </View>
              </View>
              {breakpoint !== 'phone' && <RackDrawing />}
            </View>
            <Card title={t(isCodeSent ? 'signIn.codeTitle' : 'signIn.title')} style={styles.part}>
              {isCodeSent ? (
                <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
              ) : (
                <EmailStep email={email} onChange={setEmail} onSent={() => setIsCodeSent(true)} />
              )}
            </Card>
          </View>
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Colors.dark.page },
  scroll: { flexGrow: 1, justifyContent: 'center', padding: Spacing.lg },
  parts: { alignItems: 'center', justifyContent: 'center', gap: Spacing.xxl },
  sideBySide: { flexDirection: 'row', gap: 2.5 * Spacing.xxl },
  part: { width: '100%', maxWidth: 440 },
  brand: { gap: Spacing.xxl },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  words: { flex: 1 },
});
