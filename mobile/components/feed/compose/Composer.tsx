import { limits } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { IconButton, Text, TextField } from '@/components/ui';
import { FormScreen } from '@/components/ui/forms';
import { dropDraft } from '@/hooks/feed/draftFiles';
import { hasContent, useComposer } from '@/hooks/feed/useComposer';
import { useGoBack } from '@/hooks/useGoBack';
import { confirm } from '@/services/overlays';
import { NEW_POST, type Draft } from '@/store/drafts';
import { DraftFiles } from './DraftFiles';
import { SpecialChoice, TagChoice, VoiceChoice } from './DraftOptions';

export function Composer({ draftKey, opening }: { draftKey: string; opening: Partial<Draft> }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { draft, change, ...composer } = useComposer(draftKey, opening, goBack);
  const isNew = draftKey === NEW_POST;
  const isPlaced = composer.hasArea || draft.venueId !== null || draft.host?.type === 'venue';

  async function discard() {
    const isSure = await confirm({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
    if (!isSure) return;
    dropDraft(draftKey);
    goBack();
  }

  return (
    <FormScreen
      title={t(isNew ? 'feed.compose.title' : 'feed.compose.editTitle')}
      // A new post's draft is kept, so leaving it loses nothing.
      dirty={!isNew && composer.isChanged}
      right={
        isNew &&
        hasContent(draft) && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('feed.compose.discard')}
            onPress={() => void discard()}
          />
        )
      }
      error={composer.error}
      submit={{
        label: t(isNew ? 'feed.compose.submit' : 'common.save'),
        busy: composer.isSending,
        onPress: composer.submit,
      }}
    >
      {isNew && !draft.unanswered && <VoiceChoice draft={draft} onChange={change} />}
      <TextField
        label={t('feed.compose.text')}
        hideLabel
        placeholder={t('feed.compose.placeholder')}
        autoFocus
        multiline
        minHeight={140}
        limit={limits.postLength}
        readOnly={composer.isSending}
        value={draft.text}
        onChangeText={(text) => change({ text })}
      />
      <DraftFiles draftKey={draftKey} files={draft.files} onPick={composer.pick} />
      <TagChoice draft={draft} onChange={change} />
      {draft.host && <SpecialChoice draft={draft} onChange={change} />}
      {isNew && (
        <Text variant="meta">
          {t(isPlaced ? 'feed.compose.publicNote' : 'feed.compose.noPlaceNote')}
        </Text>
      )}
    </FormScreen>
  );
}
