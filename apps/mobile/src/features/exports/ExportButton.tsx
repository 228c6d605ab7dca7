import { dayAndTime } from '@ttt/core/dates/days';
import type { ThreadFilter } from '@ttt/core/threads/queries';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { saveCsv } from '../../platform/downloads';
import { IconButton } from '../../ui/IconButton';
import { size } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { attempt } from '../sync/attempt';
import { useClient } from '../sync/useClient';

/** Saves the list that the filter gives as CSV. */
export function ExportButton({ filter }: { filter: ThreadFilter }) {
  const client = useClient();
  const [busy, setBusy] = useState(false);

  async function save() {
    const { exportThreads } = await import('@ttt/core/exports/thread-list');
    const { csv, count } = await exportThreads(client, filter);
    if (count === 0) showToast('This list has nothing to export.');
    else await saveCsv(`threads-${filter.view}-${dayAndTime(client.now()).day}.csv`, csv);
  }

  async function press() {
    setBusy(true);
    await attempt(save());
    setBusy(false);
  }

  if (busy) return <ActivityIndicator aria-label="Exporting" style={styles.busy} />;
  return <IconButton icon={Download} label="Export as CSV" color="muted" onPress={press} />;
}

const styles = StyleSheet.create({ busy: { width: size.touch, height: size.touch } });
