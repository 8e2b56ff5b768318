import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTranslator } from '@/i18n/useTranslator';

import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  // A second tap can land while the screen is already on its way out.
  const goBack = (): void => void (navigation.isFocused() && navigation.goBack());
  return <IconButton testID="back" icon={ChevronLeftIcon} size={24} label={t('app.back')} onPress={goBack} />;
}
