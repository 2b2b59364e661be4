import CsvExportScreen from './screens/CsvExportScreen';

export const csvExportRoutes = [{ name: 'CsvExport', component: CsvExportScreen }];
