export { ReportFormScreen as default } from '@features/reports/form/ReportFormScreen';
