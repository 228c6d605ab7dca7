import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBackButton } from '../../platform/back-button';
import { Banner } from '../../ui/Banner';
import { FormScreen } from '../../ui/FormScreen';
import { Header } from '../../ui/Header';
import { Text } from '../../ui/Text';
import { radius, size, space } from '../../ui/theme';
import type { Attempt } from './useAttempt';

interface AccountScreenProps {
  title: string;
  description: string;
  attempt: Attempt;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every signed-out screen. */
export function AccountScreen({ attempt, onBack, children, ...intro }: AccountScreenProps) {
  const { width, height } = useWindowDimensions();
  useBackButton(onBack);
  const header = (
    <View style={[styles.header, width >= size.wide && { marginTop: height / 10 }]}>
      {onBack ? <Header onBack={onBack} /> : <Brand />}
    </View>
  );
  return (
    <FormScreen header={header} {...intro}>
      <ProblemBanner attempt={attempt} />
      {children}
    </FormScreen>
  );
}

function Brand() {
  return (
    <View style={styles.brand}>
      <Image source={require('../../../public/icon-192.png')} alt="" style={styles.logo} />
      <Text weight="semibold">Team Task Threads</Text>
    </View>
  );
}

// With these, the same input would only fail again.
const NEEDS_NEW_INPUT = new Set(['invalid', 'wrong_password', 'wrong_code', 'throttled']);

function ProblemBanner({ attempt: { problem, retry } }: { attempt: Attempt }) {
  if (!problem) return null;
  const offline = problem.code === 'unreachable';
  return (
    <Banner
      message={problem.message}
      tone={offline ? 'warning' : 'danger'}
      icon={offline ? WifiOff : CircleAlert}
      action={NEEDS_NEW_INPUT.has(problem.code) ? undefined : { label: 'Retry', onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', maxWidth: size.form, alignSelf: 'center' },
  brand: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.xl,
    paddingHorizontal: space.xl,
    gap: space.md,
  },
  logo: { width: 32, height: 32, borderRadius: radius.sm },
});
