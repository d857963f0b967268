import { View } from 'react-native';
import { radii } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: Props) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.ink },
}));
