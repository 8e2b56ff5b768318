import type { ReactNode } from 'react';

import type { Message } from '@/i18n/message';
import { useTranslator } from '@/i18n/useTranslator';

import { AppText, type AppTextProps } from './AppText';

/** A message with its key phrase in bold. */
export function Sentence({ message, ...props }: AppTextProps & { message: Message }): ReactNode {
  const { runs } = useTranslator();
  return (
    <AppText {...props}>
      {runs(message).map(({ text, isBold }, index) =>
        isBold ? (
          <AppText key={index} variant={props.variant} color={props.color} weight="bold">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
