import { repeatRules, type RepeatRule } from '@ttt/core/dates/repeats';
import { repeatLabel } from '@ttt/core/dates/wording';
import { ChipsField } from '../../ui/ChipsField';

const options = [
  { value: null, label: 'Never' },
  ...repeatRules.map((value) => ({ value, label: repeatLabel[value] })),
];

interface RepeatFieldProps {
  value: RepeatRule | null;
  onChange: (rule: RepeatRule | null) => void;
}

export function RepeatField(props: RepeatFieldProps) {
  return <ChipsField label="Repeat" options={options} {...props} />;
}
