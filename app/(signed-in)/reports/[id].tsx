export { ReportDetailScreen as default } from '@features/reports/detail/ReportDetailScreen';
