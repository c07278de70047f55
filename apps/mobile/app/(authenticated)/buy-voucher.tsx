export { BuyVoucherScreen as default } from '../../components/vouchers/BuyVoucherScreen';
