export { AlertsScreen as default } from '@features/weather/AlertsScreen';
