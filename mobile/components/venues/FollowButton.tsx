import type { HostType } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui';
import { useFollow } from '@/hooks/venues/useFollow';

interface Props extends Pick<ButtonProps, 'grow' | 'size' | 'style'> {
  type: HostType;
  id: string;
  following: boolean;
  /** Tells a screen reader which of several buttons this is. */
  name?: string;
}

export function FollowButton({ type, id, following, name, ...button }: Props) {
  const { t } = useTranslation();
  const { toggle } = useFollow(type, id, following);
  const label = t(following ? 'venues.following' : 'venues.follow');
  return (
    <Button
      {...button}
      label={label}
      aria-label={name ? `${label} ${name}` : label}
      icon={following ? 'checkmark' : 'add'}
      variant={following ? 'secondary' : 'primary'}
      selected={following}
      haptic="tap"
      onPress={toggle}
    />
  );
}
