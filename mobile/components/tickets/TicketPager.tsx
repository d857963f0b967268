import type { Ticket } from '@nightlife/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useColumnWidth, useReducedMotion } from '@/hooks/theme';
import { TicketStub, TUCK } from './TicketStub';

const SIDE = 20;

/** The tickets of one order, one to a page. */
export function TicketPager({ tickets, startAt }: { tickets: Ticket[]; startAt: number }) {
  const { t } = useTranslation();
  const width = useColumnWidth();
  const animated = !useReducedMotion();
  const list = useRef<FlatList<Ticket>>(null);
  const [page, setPage] = useState(startAt);
  const total = tickets.length;
  const turnTo = (index: number) => list.current?.scrollToIndex({ index, animated });

  return (
    <View style={styles.pager}>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        data={tickets}
        extraData={page}
        initialScrollIndex={startAt}
        initialNumToRender={1}
        tabIndex={total > 1 ? 0 : undefined}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== page} style={styles.page}>
            <TicketStub ticket={item} width={width - 2 * SIDE} />
          </View>
        )}
      />
      {total > 1 && (
        <View style={styles.turner}>
          <IconButton
            icon="chevron-back"
            label={t('events.ticket.previous')}
            disabled={page <= 0}
            onPress={() => turnTo(page - 1)}
          />
          <Text variant="chip" aria-live="polite">
            {t('events.ticket.position', { position: page + 1, total })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('events.ticket.next')}
            disabled={page >= total - 1}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginTop: -TUCK },
  page: { paddingHorizontal: SIDE, paddingBottom: spacing.lg },
  turner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SIDE,
  },
});
