export { ReportTypeScreen as default } from '@features/reports/form/ReportTypeScreen';
