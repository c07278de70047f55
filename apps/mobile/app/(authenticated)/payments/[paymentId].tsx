export { PaymentScreen as default } from '../../../components/pay/PaymentScreen';
