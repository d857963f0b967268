import { StyleSheet, Text as NativeText, type TextProps as NativeProps } from 'react-native';
import {
  fontFamily,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

const defaultColors: Partial<Record<TextVariant, ColorName>> = { body: 'body', meta: 'muted' };

/** Display sizes are already large; doubling them would leave room for nothing else. */
const maxScales: Partial<Record<TextVariant, number>> = {
  wordmark: 1,
  statistic: 1.3,
  heading: 1.5,
};

export function Text({ variant = 'body', color, weight, align, style, ...props }: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScales[variant] ?? 2}
      {...props}
      style={[
        styles.text,
        variants[variant],
        inks[color ?? defaultColors[variant] ?? 'ink'],
        weight && { fontFamily: fontFamily(weight) },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

// In a browser, one long word would otherwise push its neighbours out of a row.
const styles = StyleSheet.create({ text: { minWidth: 0 } });

const variants = StyleSheet.create(typography);

const useInks = themedStyles(
  ({ colors }) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      { color: string }
    >,
);
