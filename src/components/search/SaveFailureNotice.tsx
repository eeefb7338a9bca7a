import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

export function SaveFailureNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="error" icon={CircleAlert} title={t('common.saveFailed')} />
  );
}
