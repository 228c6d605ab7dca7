import Plus from 'lucide-react-native/icons/plus';
import { Pill } from '../../ui/Pill';

/** What typed words might mean. It does nothing until it is tapped, and takes no word. */
export function OfferChip({ label, onAccept }: { label: string; onAccept: () => void }) {
  return <Pill plain icon={Plus} label={label} aria-label={`Set: ${label}`} onPress={onAccept} />;
}
