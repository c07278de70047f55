export { TypedPaymentScreen as default } from '../../../components/pay/TypedPaymentScreen';
