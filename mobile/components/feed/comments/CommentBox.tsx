import {
  limits,
  newCommentSchema,
  textLength,
  type Author,
  type Post,
  type PostComment,
} from '@nightlife/contract';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Avatar, IconButton, Notice, Text, TextField, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useOnline } from '@/hooks/data';
import { useDiscardGuard } from '@/hooks/forms';
import { useMe } from '@/hooks/session';
import { errorMessage, problemMessage } from '@/services/errorMessages';

interface Props {
  post: Post;
  replyingTo: PostComment | null;
  onStopReplying: () => void;
  onSend: (text: string, author: Author) => Promise<void>;
  inputRef: Ref<TextInput>;
}

const COUNTER_FROM = limits.commentLength * 0.8;

export function CommentBox({ post, replyingTo, onStopReplying, onSend, inputRef }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const me = useMe();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const [personally, setPersonally] = useState(false);
  useDiscardGuard(text.trim() !== '');

  if (!me) return null;
  if (!post.viewer.canComment) return <Notice text={t('feed.errors.barred_from_commenting')} />;

  const hasTwoVoices = post.viewer.canManage && post.authorType !== 'user';
  const asHost = hasTwoVoices && !personally;
  const voice: Author = asHost
    ? post.author
    : { type: 'user', id: me.id, name: me.name, avatarUrl: me.avatarUrl };
  const voiceHint = hasTwoVoices ? t('feed.comments.speakingAs', { name: voice.name }) : undefined;

  function send() {
    const checked = newCommentSchema.shape.text.safeParse(text);
    if (!checked.success) return setError(problemMessage(checked.error.issues[0]?.message ?? ''));
    setText('');
    setError(null);
    setBusy(true);
    void onSend(checked.data, voice)
      .catch((failure: unknown) => {
        setText((typedSince) => (typedSince ? `${text}\n${typedSince}` : text));
        setError(errorMessage(failure));
      })
      .finally(() => setBusy(false));
  }

  return (
    <View>
      {replyingTo && (
        <View style={styles.replying}>
          <Text variant="tag" color="muted" numberOfLines={1} style={styles.grow}>
            {t('feed.comments.replyingTo', { name: replyingTo.author.name })}
          </Text>
          <IconButton
            icon="close"
            variant="plain"
            label={t('feed.comments.stopReplying')}
            onPress={onStopReplying}
          />
        </View>
      )}
      <View style={styles.row}>
        {hasTwoVoices && (
          <Touchable
            label={t('feed.comments.switchVoice', { name: voice.name })}
            onPress={() => setPersonally(!personally)}
            style={styles.beside}
          >
            <Avatar name={voice.name} url={voice.avatarUrl} size={sizes.target} />
          </Touchable>
        )}
        <TextField
          ref={inputRef}
          label={t('feed.comments.field')}
          hideLabel
          placeholder={t('feed.comments.field')}
          hint={online ? voiceHint : t('feed.comments.offline')}
          readOnly={!online}
          multiline
          numberOfLines={text.length > 24 || text.includes('\n') ? 3 : 1}
          minHeight={sizes.target}
          limit={textLength(text) > COUNTER_FROM ? limits.commentLength : undefined}
          value={text}
          onChangeText={setText}
          error={error}
          style={styles.grow}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('feed.comments.send')}
          haptic="tap"
          busy={busy}
          disabled={!online || (!busy && !text.trim())}
          onPress={send}
          style={styles.beside}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  replying: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  beside: { marginTop: spacing.xs },
  grow: { flex: 1 },
});
