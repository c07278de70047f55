export { TopUpOrderScreen as default } from '../../../components/topUp/TopUpOrderScreen';
