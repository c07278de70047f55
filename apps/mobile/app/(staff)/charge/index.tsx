export { ChargeScreen as default } from '../../../components/charge/ChargeScreen';
