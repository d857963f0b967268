import { limits, reportReasonField } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, MenuRow, Notice, Sheet, Text, TextField } from '@/components/ui';
import { hideReported, useReport, type ReportTarget } from '@/hooks/moderation/useReport';
import { errorMessage, problemMessage } from '@/services/errorMessages';
import { confirm, showToast } from '@/services/overlays';

export type { ReportTarget };

const CATEGORIES = ['spam', 'harassment', 'sexual', 'danger', 'privacy', 'other'] as const;
type Category = (typeof CATEGORIES)[number];

/** Leaves room in the reason for the category that goes before the note. */
const NOTE_LENGTH = limits.reasonLength - 20;

interface Props {
  /** The sheet is open while there is one. */
  target: ReportTarget | null;
  onClose: () => void;
  /** Runs once the sheet has gone. */
  onReported?: (target: ReportTarget) => void;
}

export function ReportSheet({ target, onClose, onReported }: Props) {
  // Kept while the sheet slides away; until it first opens, a row that holds one pays nothing.
  const [shown, setShown] = useState(target);
  if (target && target.id !== shown?.id) setShown(target);
  if (!shown) return null;
  const forget = () => setShown(null);
  return (
    <ReportForm
      key={shown.id}
      target={shown}
      visible={!!target}
      {...{ onClose, onReported, forget }}
    />
  );
}

type FormProps = Omit<Props, 'target'> & {
  target: ReportTarget;
  visible: boolean;
  forget: () => void;
};

function ReportForm({ target, visible, onClose, onReported, forget }: FormProps) {
  const { t } = useTranslation();
  const report = useReport();
  const [category, setCategory] = useState<Category | null>(null);
  const [note, setNote] = useState('');
  const reason = reportReasonField.safeParse([category, note.trim()].filter(Boolean).join(': '));
  const problem = category && reason.error?.issues[0]?.message;

  async function close() {
    if (report.isPending) return;
    const mayGo =
      !note.trim() ||
      (await confirm({
        title: t('media.report.discard'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.keep'),
        destructive: true,
      }));
    if (mayGo) onClose();
  }

  // Not sooner: hiding the target may unmount the row that holds this sheet.
  function closed() {
    forget();
    if (!report.isSuccess) return;
    onReported?.(target);
    hideReported(target);
    showToast(t('media.report.sent'));
  }

  return (
    <Sheet
      visible={visible}
      onClose={() => void close()}
      onClosed={closed}
      title={t(`media.report.title.${target.type}`)}
      footer={
        <>
          {report.error && <Notice tone="danger" text={errorMessage(report.error)} />}
          <Button
            label={t('media.report.send')}
            size="page"
            disabled={!category || !reason.success}
            busy={report.isPending || report.isSuccess}
            onPress={() =>
              report.mutate({ target, reason: reason.data ?? '' }, { onSuccess: onClose })
            }
          />
        </>
      }
    >
      <Text color="muted">
        {t(`media.report.${target.type === 'user' ? 'aboutPerson' : 'aboutItem'}`)}
      </Text>
      <View role="radiogroup" aria-label={t('media.report.why')}>
        {CATEGORIES.map((each) => (
          <MenuRow
            key={each}
            role="radio"
            label={t(`media.report.categories.${each}`)}
            selected={each === category}
            haptic="select"
            onPress={() => setCategory(each)}
            style={styles.choice}
            trailing={
              <Icon
                name={each === category ? 'checkmark-circle' : 'ellipse-outline'}
                color={each === category ? 'ink' : 'outline'}
                size={24}
              />
            }
          />
        ))}
      </View>
      <TextField
        label={t('media.report.note')}
        value={note}
        onChangeText={setNote}
        error={problem && problemMessage(problem.replace(/\d+$/, String(NOTE_LENGTH)))}
        limit={NOTE_LENGTH}
        minHeight={72}
        multiline
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: 46, paddingHorizontal: 0 } });
