import type { Task } from '@ttt/core/imports/mutations';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { createStyles, space } from '../../ui/theme';
import { countOf } from '../../ui/words';
import type { ImportRun } from './useImportRun';

interface ImportFooterProps {
  run: ImportRun;
  /** Those that are not saved yet. */
  tasks: Partial<Task>[];
  openQuestions: number;
  /** The tasks are those of the columns' present meanings. */
  isCurrent: boolean;
}

export function ImportFooter({ run, tasks, openQuestions, isCurrent }: ImportFooterProps) {
  const styles = useStyles();
  const { stage, saved } = run;

  function label() {
    if (stage.at === 'saving') return `Imported ${saved.size} of ${saved.size + tasks.length}`;
    if (tasks.length === 0) return openQuestions > 0 ? 'Import' : 'Nothing new to import';
    return `Import ${saved.size > 0 ? `the other ${tasks.length}` : countOf(tasks.length, 'thread')}`;
  }

  return (
    <View style={styles.footer}>
      {stage.at === 'stopped' && <Banner tone="danger" message={stage.message} />}
      {openQuestions > 0 && (
        <Text variant="caption" color="muted" centered>
          Answer {countOf(openQuestions, 'question')} first.
        </Text>
      )}
      <Button
        label={label()}
        busy={stage.at === 'saving'}
        disabled={stage.at !== 'saving' && (!isCurrent || openQuestions > 0 || tasks.length === 0)}
        onPress={() => run.save(tasks)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
