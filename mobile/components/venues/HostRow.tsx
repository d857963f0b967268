import type { HostType } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconButton, Text, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { useFollow } from '@/hooks/venues/useFollow';

interface Props {
  type: HostType;
  host: { id: string; name: string; viewer: { following: boolean } };
  pictureUrl?: string | null;
  /** The lines under the name. */
  children: ReactNode;
}

/** A venue or promoter in one row, which opens its page. */
export function HostRow({ type, host: { id, name, viewer }, pictureUrl, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { following } = viewer;
  const { toggle } = useFollow(type, id, following);
  return (
    <View style={styles.row}>
      <Touchable
        feedback="dim"
        onPress={() => navigation.navigate(type === 'venue' ? 'Venue' : 'Promoter', { id })}
        style={styles.link}
      >
        <Avatar name={name} url={pictureUrl} size={52} />
        <View style={styles.words}>
          <Text variant="name" numberOfLines={2} align="left">
            {name}
          </Text>
          {children}
        </View>
      </Touchable>
      <IconButton
        icon={following ? 'heart' : 'heart-outline'}
        variant="plain"
        label={`${t(following ? 'venues.following' : 'venues.follow')} ${name}`}
        selected={following}
        haptic="tap"
        onPress={toggle}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.cover,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 3 },
}));
