import { StyleSheet, View } from 'react-native';
import { SectionBlock } from '../../../components/ui/Section';
import { TickTile } from '../../../components/ui/TickTile';
import { useWording } from '../../../context/wording';
import { toggled } from '../../../domain/collections';
import { DATA_TYPES, type DataType } from '../../../domain/records';
import { space } from '../../../theme';

interface TypeTicksProps {
  value: DataType[];
  onChange(types: DataType[]): void;
}

/** A tick tile for each type of record. */
export function TypeTicks({ value, onChange }: TypeTicksProps) {
  const { t } = useWording();
  return (
    <SectionBlock>
      <View style={styles.grid}>
        {DATA_TYPES.map((type) => (
          <TickTile
            key={type}
            label={t(`types.${type}`)}
            ticked={value.includes(type)}
            onToggle={() => onChange(toggled(value, type))}
            style={styles.tile}
          />
        ))}
      </View>
    </SectionBlock>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
