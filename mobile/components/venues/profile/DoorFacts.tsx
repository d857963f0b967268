import type { VenueDetail } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FactGrid, FactTile, MenuRow, type IconName } from '@/components/ui';
import { openInOtherApp } from '@/services/device/otherApps';
import { priceWords } from '@/services/venueWords';
import { Section } from './Section';

/** A bracketed trunk zero, as in +44 (0)20…, is not dialled from abroad. */
const callLink = (phone: string) =>
  `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;

export function DoorFacts({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation();
  const { minimumAge, priceLevel, dressCode, stepFree, phone, website } = venue;
  const facts: [IconName, string, string | false | null][] = [
    [
      'id-card-outline',
      t('venues.facts.minimumAge'),
      !!minimumAge && t('venues.facts.age', { minimumAge }),
    ],
    ['cash-outline', t('venues.facts.priceLevel'), !!priceLevel && priceWords(priceLevel)],
    [
      'accessibility-outline',
      t('venues.facts.access'),
      stepFree !== null && t(stepFree ? 'venues.facts.stepFree' : 'venues.facts.hasSteps'),
    ],
  ];
  const tiles = facts.flatMap(([icon, label, value]) => (value ? { icon, label, value } : []));
  if (!tiles.length && !dressCode && !phone && !website) return null;
  return (
    <Section title={t('venues.facts.title')}>
      <FactGrid>
        {tiles.map((tile) => (
          <FactTile key={tile.icon} {...tile} />
        ))}
      </FactGrid>
      {!!dressCode && (
        <FactGrid>
          <FactTile icon="shirt-outline" label={t('venues.facts.dressCode')} value={dressCode} />
        </FactGrid>
      )}
      <View>
        {!!phone && (
          <MenuRow
            role="link"
            icon="call-outline"
            label={phone}
            onPress={() => openInOtherApp(callLink(phone))}
            style={styles.link}
          />
        )}
        {!!website && (
          <MenuRow
            role="link"
            icon="globe-outline"
            label={website.replace(/^https?:\/\/(www\.)?|[/?#].*$/gi, '')}
            onPress={() => openInOtherApp(website)}
            style={styles.link}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ link: { minHeight: 48, paddingHorizontal: 0 } });
