import { importTasks } from '@ttt/core/imports/actions';
import { noAnswers, questionsAbout, unanswered } from '@ttt/core/imports/questions';
import { explainError } from '@ttt/core/refusals';
import { assignees } from '@ttt/core/threads/assignees';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { createStyles, space } from '../../ui/theme';
import { countOf } from '../../ui/words';
import { useClient } from '../sync/useClient';
import { useQuery } from '../sync/useQuery';
import { useOpenTabs } from '../workspaces/useOpenTabs';
import { useWorkspace } from '../workspaces/useWorkspace';
import { ImportQuestions } from './ImportQuestions';
import { TaskPreviewRow } from './TaskPreviewRow';
import type { TaskFile } from './useTaskFile';

const MOST_SHOWN = 50;

export function ImportPreview({ file }: { file: TaskFile }) {
  const styles = useStyles();
  const client = useClient();
  const workspace = useWorkspace();
  const openTabs = useOpenTabs();
  const members = useQuery(assignees, workspace.id);
  const { rows, problems, known, unusedColumns } = file;
  const questions = useMemo(() => questionsAbout(rows, members), [rows, members]);
  const [answers, setAnswers] = useState(noAnswers);
  const [run, setRun] = useState<{ done: number; failure?: string }>();
  const open = unanswered(questions, answers);
  const threads = countOf(rows.length, 'thread');
  const running = run && !run.failure;

  async function start() {
    setRun({ done: 0 });
    const tasks = rows.map((_, place) => questions.task(place, answers));
    await importTasks(client, workspace.id, tasks, (done) => setRun({ done })).catch(
      (error: unknown) => setRun({ done: 0, failure: explainError(error) }),
    );
  }

  if (run?.done === rows.length) {
    const leftOut = problems.length > 0 ? ` ${countOf(problems.length, 'row')} left out.` : '';
    return (
      <EmptyState
        icon={CircleCheck}
        title={`${threads} imported`}
        message={`Each is in its assignee’s Inbox. Nobody got an alert.${leftOut}`}
        action={{ label: 'Go to Inbox', onPress: () => openTabs(workspace.id) }}
      />
    );
  }

  return (
    <>
      <ScrollView>
        <ListRow
          icon={FileSpreadsheet}
          title={file.name}
          subtitle={[
            `${rows.length} new`,
            known > 0 && `${known} already in ${workspace.name}`,
            problems.length > 0 && `${problems.length} left out`,
          ]
            .filter(Boolean)
            .join(' · ')}
        />
        {unusedColumns.length > 0 && (
          <Banner flush message={`Columns that are not imported: ${unusedColumns.join(', ')}`} />
        )}
        <ImportQuestions {...{ questions, answers, members }} onChange={setAnswers} />
        {problems.length > 0 && (
          <SectionTitle>
            {titled('Left out: mend these and import again', problems.length)}
          </SectionTitle>
        )}
        {problems.slice(0, MOST_SHOWN).map(({ line, subject, reason }) => (
          <ListRow key={line} title={`Row ${line}${subject && `: ${subject}`}`} subtitle={reason} />
        ))}
        {rows.length > 0 && <SectionTitle>{titled('Preview', rows.length)}</SectionTitle>}
        {rows.slice(0, MOST_SHOWN).map((row, place) => (
          <TaskPreviewRow
            key={row.line}
            {...{ row, members }}
            task={questions.task(place, answers)}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {run?.failure ? (
          <Banner tone="danger" message={`${run.failure} Nothing is imported twice.`} />
        ) : null}
        {open > 0 && (
          <Text variant="caption" color="muted" centered>
            Answer {countOf(open, 'question')} first.
          </Text>
        )}
        <Button
          label={
            running
              ? `Imported ${run.done} of ${rows.length}`
              : rows.length > 0
                ? `Import ${threads}`
                : 'Nothing new to import'
          }
          busy={running}
          disabled={open > 0 || rows.length === 0}
          onPress={start}
        />
      </View>
    </>
  );
}

const titled = (title: string, count: number) =>
  count > MOST_SHOWN ? `${title} (the first ${MOST_SHOWN} of ${count})` : title;

const useStyles = createStyles((colors) => ({
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
