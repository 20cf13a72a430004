import { useTranslation } from 'react-i18next';

import { TabScreen } from '~/components/TabScreen';

export function DexScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.screens.Dex')}>{null}</TabScreen>;
}
