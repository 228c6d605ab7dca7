import type { Status } from '../threads/tables.ts';
import type { DateOrder } from './days.ts';

/** By the question's id. */
export type Answers = ReadonlyMap<string, string>;

/** What each kind of question is answered with. `person` takes a member's id. */
interface Choices {
  order: DateOrder;
  /** A year, or `nearest`. */
  year: string;
  status: Status | 'skip';
  done: 'yes' | 'no';
  private: 'yes' | 'no';
  person: string;
  notDay: 'note' | 'skip';
  otherNote: 'skip' | 'import';
  renamed: 'skip' | 'import';
}

export type QuestionKind = keyof Choices;

export interface Question {
  id: string;
  kind: QuestionKind;
  /** The cell that raised it. */
  text: string;
  column?: string;
  rows: number;
  /** Given, or else proposed. */
  answer?: string;
}

/** Gathers the questions that rows raise, and hands back the answers that there are so far. */
export class Interview {
  private readonly asked = new Map<string, Question>();
  private readonly answers: Answers;

  constructor(answers: Answers) {
    this.answers = answers;
  }

  /** Rows that give the same `topic` share a question. */
  ask<Kind extends QuestionKind>(
    kind: Kind,
    topic: string,
    about: { text: string; column?: string; proposal?: Choices[Kind] },
  ) {
    const id = `${kind} ${topic}`.trim();
    const { proposal, ...words } = about;
    const answer = this.answers.get(id) ?? proposal;
    const question = this.asked.get(id) ?? { id, kind, ...words, rows: 0, answer };
    question.rows++;
    this.asked.set(id, question);
    return answer as Choices[Kind] | undefined;
  }

  get questions() {
    return [...this.asked.values()];
  }
}
