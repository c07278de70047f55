export { VoucherScreen as default } from '../../../components/vouchers/VoucherScreen';
