import { useEffect, useState } from 'react';
import {
  askNotificationPermission,
  notificationPermission,
  onPermissionChange,
  openNotificationSettings,
  type NotificationPermission,
} from '../../platform/notification-permission';
import { canTakePush } from '../../platform/push';
import type { Action } from '../../ui/InlineAction';

interface PermissionNotice {
  state: 'askable' | 'denied' | 'unsupported';
  message: string;
  action?: Action;
}

const notices: Record<PermissionNotice['state'], Omit<PermissionNotice, 'state'>> = {
  askable: {
    message: 'Get notified of assignments and mentions.',
    action: { label: 'Turn on', onPress: askNotificationPermission },
  },
  denied: openNotificationSettings
    ? {
        message: 'Notifications are off. Mentions and assignments still show in Activity.',
        action: { label: 'Open settings', onPress: openNotificationSettings },
      }
    : {
        message: 'Notifications are off. Allow them in the browser’s settings for this site.',
      },
  unsupported: {
    message:
      'This browser can’t get notifications here. They need HTTPS, and on an iPhone the app on the Home Screen.',
  },
};

/** Why this device gets no push, and what to do about it. Undefined when nothing is in the way. */
export function usePermissionNotice(): PermissionNotice | undefined {
  const [permission, setPermission] = useState<NotificationPermission>('granted');
  useEffect(() => {
    const look = () => void notificationPermission().then(setPermission);
    look();
    return onPermissionChange(look);
  }, []);

  const state = canTakePush ? permission : 'unsupported';
  return state === 'granted' ? undefined : { state, ...notices[state] };
}
