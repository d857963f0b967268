import type { Host, Promoter } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { PromoterSearchSheet } from '@/components/teams/PromoterSearchSheet';
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  MenuGroup,
  MenuRow,
  Pending,
  Screen,
  Text,
} from '@/components/ui';
import { useApprovals, useSetApproval } from '@/hooks/teams/useApprovals';
import { confirm, showToast } from '@/services/overlays';

export default function ApprovalsScreen({ route }: ScreenProps<'Approvals'>) {
  const { type, id } = route.params;
  const { t } = useTranslation();
  const query = useApprovals(id);
  const setApproval = useSetApproval(id);
  const [searching, setSearching] = useState(false);
  const partners = query.data;
  const decides = type === 'venue' && !!partners;
  const intro = t(`accounts.approvals.intro.${type}`);

  function approve({ id: promoterId, name }: Promoter) {
    setSearching(false);
    setApproval.mutate(
      { promoterId, approved: true },
      { onSuccess: () => showToast(t('accounts.approvals.approved', { name })) },
    );
  }

  async function withdraw({ id: promoterId, name }: Host) {
    const sure = await confirm({
      title: t('accounts.approvals.withdrawTitle', { name }),
      body: t('accounts.approvals.withdrawBody'),
      confirmLabel: t('accounts.approvals.withdrawConfirm'),
      destructive: true,
    });
    if (sure) setApproval.mutate({ promoterId, approved: false });
  }

  return (
    <Screen
      title={t(`accounts.approvals.title.${type}`)}
      scroll
      footer={
        decides && (
          <Button
            size="page"
            label={t('accounts.approvals.add')}
            busy={setApproval.isPending}
            onPress={() => setSearching(true)}
          />
        )
      }
    >
      {!partners && <Pending query={query} shape="row" />}
      {partners?.length === 0 && (
        <EmptyState icon="ribbon-outline" title={t('accounts.approvals.none')} body={intro} />
      )}
      {!!partners?.length && (
        <>
          <Text>{intro}</Text>
          <MenuGroup>
            {partners.map((partner) => (
              <MenuRow
                key={partner.id}
                leading={<Avatar name={partner.name} url={partner.avatarUrl} />}
                label={partner.name}
                trailing={
                  decides && (
                    <IconButton
                      icon="close"
                      variant="soft"
                      label={t('accounts.approvals.withdraw', { name: partner.name })}
                      onPress={() => void withdraw(partner)}
                    />
                  )
                }
              />
            ))}
          </MenuGroup>
        </>
      )}
      <PromoterSearchSheet
        visible={searching}
        onClose={() => setSearching(false)}
        approvedIds={partners?.map((partner) => partner.id) ?? []}
        onChoose={approve}
      />
    </Screen>
  );
}
