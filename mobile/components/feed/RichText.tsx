import { Text, type TextProps } from '@/components/ui';
import { openInOtherApp } from '@/services/device/otherApps';
import { isRightToLeft, splitLinks } from '@/utils/postText';
import { StyleSheet } from 'react-native';

/** What someone wrote, in its own direction and with its links live. */
export function RichText({ text, style, ...props }: TextProps & { text: string }) {
  return (
    <Text {...props} style={[isRightToLeft(text) ? styles.rightToLeft : styles.leftToRight, style]}>
      {splitLinks(text).map(({ text: part, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            color="accent"
            weight="semibold"
            style={styles.link}
            onPress={() => void openInOtherApp(url)}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
});
