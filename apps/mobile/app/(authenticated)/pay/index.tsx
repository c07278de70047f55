export { PayScreen as default } from '../../../components/pay/PayScreen';
