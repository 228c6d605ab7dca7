import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { InlineAction, type Action } from './InlineAction';
import { Text } from './Text';
import { createStyles, floating, radius, size, space } from './theme';

interface ToastOptions {
  error?: boolean;
  action?: Action;
}

export function showToast(message: string, options: ToastOptions = {}) {
  const visibilityTime = options.error || options.action ? 7000 : 3500;
  Toast.show({ type: 'app', text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

const config = { app: (params: ToastConfigParams<ToastOptions>) => <ToastCard {...params} /> };

/** Mounted once, last. Toasts sit above the tab bar, the + button and a composer. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} type="app" position="bottom" bottomOffset={insets.bottom + 140} />;
}

function ToastCard({ isVisible, text1, props, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  // The library only slides a toast away, where keyboards and screen readers would still find it.
  if (!isVisible) return null;
  const { error, action } = props;
  return (
    <View role="alert" style={styles.card}>
      {error && <Icon icon={CircleAlert} color="dangerTint" size={18} />}
      <Text variant="secondary" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <InlineAction
          label={action.label}
          color="accentTint"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: '92%',
    maxWidth: size.form,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    ...floating,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
