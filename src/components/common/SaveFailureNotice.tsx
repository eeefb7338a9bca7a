import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

type Props = Pick<
  ComponentProps<typeof Notice>,
  'isFloating' | 'onDismiss' | 'style'
>;

export function SaveFailureNotice(props: Props) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon={CircleAlert}
      title={t('common.saveFailed')}
      {...props}
    />
  );
}
