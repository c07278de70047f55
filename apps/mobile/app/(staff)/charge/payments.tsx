export { TonightsPaymentsScreen as default } from '../../../components/charge/TonightsPayments';
