import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Screen, Text, type ButtonProps } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface Props {
  title: string;
  intro: string;
  error?: string | null;
  submit: ButtonProps;
  onLeave?: () => void;
  children?: ReactNode;
}

/** The dark page of each sign-in step, with its one button riding the keyboard. */
export function AuthScreen({ title, intro, error, submit, onLeave, children }: Props) {
  return (
    <Screen
      scroll
      title=""
      background="signIn"
      onLeave={onLeave}
      footer={
        <>
          {!!error && <Notice tone="danger" text={error} />}
          <Button size="page" {...submit} />
        </>
      }
    >
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="post" color="body">
          {intro}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
