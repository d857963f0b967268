import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useColumnWidth } from '@/hooks/theme';
import { Tag } from '../basics/Badge';
import { Gradient } from '../basics/Gradient';
import { Picture } from '../basics/Picture';
import type { PictureSource } from '../basics/pictureProps';
import { Touchable } from '../controls/Touchable';

interface Props {
  photos: PictureSource[];
  height: number;
  onPress?: (index: number) => void;
}

export function PhotoPager({ photos, height, onPress }: Props) {
  const { t } = useTranslation();
  const width = useColumnWidth();
  const [page, setPage] = useState(0);
  const total = photos.length;
  return (
    <View style={{ height }}>
      <Gradient name="cover" />
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        tabIndex={total > 1 && !onPress ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => {
          const picture = <Picture source={item} size="display" style={{ width, height }} />;
          if (!onPress) return picture;
          const label = t('common.pager.photo', { position: index + 1, total });
          return (
            <Touchable label={label} feedback="dim" onPress={() => onPress(index)}>
              {picture}
            </Touchable>
          );
        }}
      />
      {total > 1 && (
        <Tag
          tone="frosted"
          label={t('common.pager.position', { position: page + 1, total })}
          style={styles.position}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: radii.card + spacing.md,
    pointerEvents: 'none',
  },
});
