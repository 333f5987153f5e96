import ReportListScreen from './ReportListScreen';

export const staffReportsRoutes = {
  StaffReports: {component: ReportListScreen, path: 'staff/reports'},
};
