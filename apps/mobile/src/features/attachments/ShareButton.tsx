import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { shareLabel } from '../../platform/files';
import { IconButton } from '../../ui/IconButton';

export function ShareButton({ name, onPress }: { name: string; onPress: () => unknown }) {
  const icon = shareLabel === 'Share' ? Share : Download;
  return <IconButton icon={icon} label={`${shareLabel} ${name}`} color="muted" onPress={onPress} />;
}
