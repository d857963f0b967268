import { moods, type Mood } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';

interface Props {
  value: Mood[];
  inset?: boolean;
  onChange: (value: Mood[]) => void;
}

/** One chip for each mood, to go in a ChipRow. */
export function MoodChips({ value, inset, onChange }: Props) {
  const { t } = useTranslation();
  return moods.map((mood) => (
    <Chip
      key={mood}
      label={t(`common.moods.${mood}`)}
      inset={inset}
      selected={value.includes(mood)}
      onPress={() => onChange(moods.filter((each) => value.includes(each) !== (each === mood)))}
    />
  ));
}
