import type { ReactNode } from 'react';
import { useDiscardGuard } from '@/hooks/forms';
import { Button, type ButtonProps } from '../controls/Button';
import { Notice } from '../states/Notice';
import { Screen, type ScreenProps } from './Screen';

interface Props extends Omit<ScreenProps, 'scroll' | 'footer'> {
  title: string;
  /** Leaving asks first, unless the form is being saved. */
  dirty?: boolean;
  submit: ButtonProps;
  /** Why the last save failed, shown beside the button. */
  error?: string | null;
  /** More for the bottom bar, above the button. */
  accessory?: ReactNode;
}

export function FormScreen({ dirty = false, submit, error, accessory, ...screen }: Props) {
  useDiscardGuard(dirty && !submit.busy);
  return (
    <Screen
      background="surface"
      leave="close"
      {...screen}
      scroll
      footer={
        <>
          {!!error && <Notice tone="danger" text={error} />}
          {accessory}
          <Button size="page" {...submit} />
        </>
      }
    />
  );
}
