import type { DateOrder } from '@ttt/core/imports/days';
import type { Answers, Questions } from '@ttt/core/imports/questions';
import type { Assignee } from '@ttt/core/threads/assignees';
import { statuses, statusLabel } from '@ttt/core/threads/statuses';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ChipsField } from '../../ui/ChipsField';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { countOf } from '../../ui/words';
import { useClient } from '../sync/useClient';
import { AssigneeSheet } from '../threads/AssigneeSheet';
import { assigneeLabel } from '../threads/person-labels';
import { spelledDay } from './TaskPreviewRow';

/** Of each kind. A column of free text could raise thousands, so the rest take one answer. */
const MOST_ASKED = 40;

const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
const statusOptions = statuses.map((value) => ({ value, label: statusLabel[value] }));

interface ImportQuestionsProps {
  questions: Questions;
  answers: Answers;
  members: Assignee[];
  onChange: (answers: Answers) => void;
}

export function ImportQuestions({ questions, answers, members, onChange }: ImportQuestionsProps) {
  const { userId } = useClient();
  const [asking, setAsking] = useState<{ key: string; text: string }>();
  const { date, people } = questions;
  if (!date && people.length === 0 && questions.statuses.length === 0) return null;

  const nobodyYet = people.filter(({ key }) => !answers.people.has(key));
  const moreStatuses = questions.statuses.slice(MOST_ASKED);
  const statusQuestions = [
    ...questions.statuses
      .slice(0, MOST_ASKED)
      .map((unknown) => ({ label: `Which status is “${unknown.text}”?`, about: [unknown] })),
    { label: `And the other ${moreStatuses.length}?`, about: moreStatuses },
  ].filter(({ about }) => about.length > 0);

  return (
    <>
      <SectionTitle>Questions</SectionTitle>
      {date && (
        <View style={styles.question}>
          <ChipsField
            label={`Which day is ${date.text}?`}
            options={orders.map((value) => ({
              value,
              label: spelledDay(date.readings[value] ?? ''),
            }))}
            value={answers.order}
            onChange={(order) => onChange({ ...answers, order })}
          />
        </View>
      )}
      {statusQuestions.map(({ label, about }) => (
        <View key={label} style={styles.question}>
          <ChipsField
            label={label}
            options={statusOptions}
            value={answers.statuses.get(about[0]?.key ?? '')}
            onChange={(status) =>
              status &&
              onChange({ ...answers, statuses: answered(answers.statuses, about, status) })
            }
          />
        </View>
      ))}
      {people.slice(0, MOST_ASKED).map((unknown) => {
        const chosen = members.find(({ id }) => id === answers.people.get(unknown.key));
        return (
          <ListRow
            key={unknown.key}
            title={`Who is “${unknown.text}”?`}
            subtitle={countOf(unknown.rows, 'row')}
            trailing={
              <Text variant="secondary" color="accent" numberOfLines={1} style={styles.answer}>
                {chosen ? assigneeLabel(chosen) : 'Choose'}
              </Text>
            }
            chevron
            onPress={() => setAsking(unknown)}
          />
        );
      })}
      {people.length > 1 && nobodyYet.length > 0 && (
        <Button
          label="Assign the rest to me"
          variant="plain"
          onPress={() =>
            onChange({ ...answers, people: answered(answers.people, nobodyYet, userId) })
          }
        />
      )}
      {asking && (
        <AssigneeSheet
          title={`Who is “${asking.text}”?`}
          people={members}
          value={answers.people.get(asking.key) ?? ''}
          onChange={(id) =>
            onChange({ ...answers, people: answered(answers.people, [asking], id) })
          }
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

const answered = <Value,>(
  before: ReadonlyMap<string, Value>,
  about: { key: string }[],
  value: Value,
) => new Map([...before, ...about.map(({ key }) => [key, value] as const)]);

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.lg, paddingTop: space.sm },
  answer: { maxWidth: '40%' },
});
