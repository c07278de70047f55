export { BillPaymentScreen as default } from '../../../components/pay/BillPaymentScreen';
