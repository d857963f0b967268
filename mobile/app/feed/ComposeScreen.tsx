import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { Composer } from '@/components/feed/compose/Composer';
import { Pending, Screen } from '@/components/ui';
import { draftFrom, usualSpecialEnd } from '@/hooks/feed/useComposer';
import { usePost } from '@/hooks/feed/usePosts';
import { NEW_POST, type Draft } from '@/store/drafts';
import type { FeedParams } from './params';

function openingOf(params: NonNullable<FeedParams['Compose']>): Partial<Draft> {
  const { authorType, authorId, venueId, eventId, special } = params;
  const host = authorId &&
    authorType &&
    authorType !== 'user' && { type: authorType, id: authorId };
  return {
    ...(host && { host }),
    ...(host && special && { endsAt: usualSpecialEnd() }),
    ...((venueId || eventId) && { venueId: venueId ?? null, eventId: eventId ?? null }),
  };
}

export default function ComposeScreen({ route: { params = {} } }: ScreenProps<'Compose'>) {
  const { t } = useTranslation();
  const edited = usePost(params.postId);
  if (!params.postId) return <Composer draftKey={NEW_POST} opening={openingOf(params)} />;
  if (edited.data) return <Composer draftKey={edited.data.id} opening={draftFrom(edited.data)} />;
  return (
    <Screen title={t('feed.compose.editTitle')} leave="close" scroll>
      <Pending query={edited} />
    </Screen>
  );
}
