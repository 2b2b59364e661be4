export const csvExportRoutes = [];
