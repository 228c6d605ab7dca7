import { statusFilters, type StatusFilter } from '@ttt/core/threads/queries';
import { statusLabel } from '@ttt/core/threads/statuses';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../ui/Chip';
import { SortButton, type SortProps } from '../due/SortButton';

const labels: Record<StatusFilter, string> = { ...statusLabel, open: 'Open', all: 'All' };
const options = statusFilters.map((value) => ({ value, label: labels[value] }));

interface StatusChipsProps {
  value: StatusFilter;
  onChange: (value: StatusFilter) => void;
  sort?: SortProps;
}

export function StatusChips({ sort, ...props }: StatusChipsProps) {
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow label="Status" options={options} {...props} />
      </View>
      {sort && <SortButton {...sort} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
});
