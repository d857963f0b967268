import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SectionTitle, type EmptyStateProps } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { refreshWallet, useStoredTickets, useTicketSync } from '@/hooks/tickets/useWallet';
import { sortIntoPasses, type Pass } from '@/utils/passes';
import { PassCard } from './PassCard';

type Row = { id: string } & ({ heading: string } | { pass: Pass });

/** Drawn from the tickets on the phone, so it needs no network. */
export function TicketList({ header, empty }: { header: ReactNode; empty: EmptyStateProps }) {
  const { t } = useTranslation();
  const tickets = useStoredTickets();
  const sync = useTicketSync();
  const passes = sortIntoPasses(tickets, useNow());
  const rows = (['upcoming', 'used'] as const).flatMap((section): Row[] =>
    passes[section].length === 0
      ? []
      : [
          { id: section, heading: t(`events.wallet.${section}`) },
          ...passes[section].map((pass) => ({ id: pass.first.id, pass })),
        ],
  );

  return (
    <PagedList
      query={{
        pages: sync.data === undefined ? [] : [tickets],
        isPending: sync.isPending,
        isFetching: sync.isFetching,
        error: sync.error,
        refresh: refreshWallet,
        ...onePage,
      }}
      data={rows}
      getItemType={(row) => ('pass' in row ? 'pass' : 'heading')}
      renderItem={({ item }) =>
        'pass' in item ? (
          <PassCard pass={item.pass} />
        ) : (
          <SectionTitle title={item.heading} style={{ marginBottom: -spacing.md }} />
        )
      }
      gap={spacing.md}
      header={header}
      empty={empty}
    />
  );
}

const onePage = { hasMore: false, isLoadingMore: false, loadMoreFailed: false, loadMore() {} };
