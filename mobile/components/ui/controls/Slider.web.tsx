import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import type { SliderProps } from './Slider.types';

export function Slider({ label, valueText, onChange, ...range }: SliderProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        width: '100%',
        height: sizes.target,
        margin: 0,
        accentColor: colors.ink,
        colorScheme: scheme,
      }}
    />
  );
}
