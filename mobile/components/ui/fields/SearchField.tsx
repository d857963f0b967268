import { limits } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Icon } from '../basics/Icon';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  /** White, for a grey or gradient page. */
  raised?: boolean;
}

export function SearchField({ raised, ...props }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={limits.searchLength}
      boxStyle={[styles.pill, raised && styles.raised]}
      leading={<Icon name="search" size={18} color="muted" />}
      trailing={
        !!props.value && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText?.('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: { minHeight: 48, paddingRight: spacing.xs, borderRadius: radii.pill },
  raised: { backgroundColor: colors.glass },
}));
