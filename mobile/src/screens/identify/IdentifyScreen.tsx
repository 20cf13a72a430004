import { useTranslation } from 'react-i18next';

import { TabScreen } from '~/components/TabScreen';

export function IdentifyScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.screens.Identify')}>{null}</TabScreen>;
}
