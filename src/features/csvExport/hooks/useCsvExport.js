import { useNavigation } from '@react-navigation/native';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { useServices } from '../../../hooks/useServices';
import { selectExportSources } from '../../../store/selectors/csvExport';
import { selectCurrency } from '../../../store/selectors/settings';
import { buildCsv } from '../buildCsv';

/** `exportTables(tables)` builds one CSV file and opens the share sheet. `progress` runs from 0 to 1. */
export function useCsvExport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const [deviceLocale] = useLocales();
  const getMemberName = useMemberName();
  const sources = usePlan(selectExportSources);
  const currency = usePlan(selectCurrency);
  const today = usePlan((state) => state.today);
  const [progress, setProgress] = useState(0);

  const { run, isRunning, error } = useAsyncAction(async (tables) => {
    setProgress(0);
    const decimalSeparator = deviceLocale.decimalSeparator === ',' ? ',' : '.';
    const text = await buildCsv(
      tables,
      { ...sources, currency, decimalSeparator, t, getMemberName },
      setProgress,
    );
    // Leaving the screen cancels the export.
    if (!navigation.isFocused()) return;

    const contentName = tables.length === 1 ? tables[0].id : 'plan';
    await files.shareFile({ fileName: `zeroward-${contentName}-${today}.csv`, mimeType: 'text/csv', text });
  });

  return { exportTables: run, isExporting: isRunning, progress, error };
}
