import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { sizes } from '@/constants/theme';

export const STARS = [1, 2, 3, 4, 5];

interface Props {
  value: number | null;
  onChange: (stars: number) => void;
  disabled?: boolean;
}

export function StarPicker({ value, onChange, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('venues.rating.yours')} style={styles.row}>
      {STARS.map((stars) => {
        const lit = stars <= (value ?? 0);
        return (
          <Touchable
            key={stars}
            role="radio"
            label={t('venues.rating.stars', { count: stars })}
            selected={stars === value}
            disabled={disabled}
            haptic="select"
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Icon name={lit ? 'star' : 'star-outline'} size={30} color={lit ? 'star' : 'outline'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
