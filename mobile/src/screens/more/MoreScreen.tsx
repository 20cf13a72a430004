import { useTranslation } from 'react-i18next';

import { TabScreen } from '~/components/TabScreen';

export function MoreScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.screens.More')}>{null}</TabScreen>;
}
