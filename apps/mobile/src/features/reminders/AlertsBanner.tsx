import { alertingReminders } from '@ttt/core/reminders/alerts';
import type { View } from '@ttt/core/sync/view';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { alertObstacle, type AlertObstacle } from '../../platform/alerts';
import { onPermissionChange } from '../../platform/notification-permission';
import { Banner } from '../../ui/Banner';
import { useQuery } from '../sync/useQuery';

const messages = {
  blocked: 'Reminders can’t alert you on this device.',
  late: 'Alerts may come late until you allow alarms.',
};

const wantsAlerts = (view: View) => alertingReminders(view).length > 0;

export function AlertsBanner() {
  const wanted = useQuery(wantsAlerts);
  const [obstacle, setObstacle] = useState<AlertObstacle>();

  useEffect(() => {
    if (!wanted) return;
    const check = () => void alertObstacle().then(setObstacle);
    check();
    return onPermissionChange(check);
  }, [wanted]);

  if (!wanted || !obstacle) return null;
  return (
    <Banner
      flush
      tone="warning"
      icon={BellOff}
      message={messages[obstacle.kind]}
      action={{ label: 'Allow', onPress: obstacle.remove }}
    />
  );
}
