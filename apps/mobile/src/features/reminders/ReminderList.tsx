import type { Section } from '@ttt/core/reminders/queries';
import type { Reminder } from '@ttt/core/reminders/tables';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../ui/List';
import { EmptyState } from '../../ui/EmptyState';
import { FAB_CLEARANCE } from '../../ui/Fab';
import { SectionTitle } from '../../ui/SectionTitle';
import { useMinute } from '../../ui/useMinute';
import { FetchNotice } from '../../ui/FetchNotice';
import { DoneHeading } from './DoneHeading';
import { ReminderRow } from './ReminderRow';
import { useReminders } from './useReminders';

const order: Section[] = ['overdue', 'today', 'upcoming', 'done'];
const headings = { overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming' };

/** With no reminder, it is the section's heading. */
interface Item {
  section: Section;
  reminder?: Reminder;
}

export function ReminderList({ onEdit }: { onEdit: (reminder: Reminder) => void }) {
  const now = useMinute();
  const { sections, failed, loadMore, hasMore } = useReminders(now);
  const [doneOpen, setDoneOpen] = useState(false);

  const items = order.flatMap((section): Item[] => {
    if (sections[section].length === 0) return [];
    const rows = section === 'done' && !doneOpen ? [] : sections[section];
    return [{ section }, ...rows.map((reminder) => ({ section, reminder }))];
  });
  if (items.length === 0)
    return (
      <EmptyState
        icon={AlarmClock}
        title="No reminders"
        message="Add one with +. Only you see them, in all your workspaces."
      />
    );

  function renderItem({ item: { section, reminder } }: { item: Item }) {
    if (reminder) return <ReminderRow {...{ reminder, section, now, onEdit }} />;
    if (section !== 'done') return <SectionTitle>{headings[section]}</SectionTitle>;
    const count = `${sections.done.length}${hasMore ? '+' : ''}`;
    return <DoneHeading count={count} open={doneOpen} onPress={() => setDoneOpen(!doneOpen)} />;
  }

  return (
    <List
      data={items}
      keyExtractor={({ section, reminder }) => reminder?.id ?? section}
      getItemType={({ reminder }) => (reminder ? 'row' : 'heading')}
      renderItem={renderItem}
      // Otherwise a reminder that moves to the top would land out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={doneOpen && !failed ? loadMore : undefined}
      ListFooterComponent={
        doneOpen && loadMore ? (
          <FetchNotice what="older reminders" failed={failed} onRetry={loadMore} />
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FAB_CLEARANCE } });
