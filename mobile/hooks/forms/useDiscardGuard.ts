import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/overlays';

/** Asks before the user leaves a screen that holds unsaved input. */
export function useDiscardGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}
