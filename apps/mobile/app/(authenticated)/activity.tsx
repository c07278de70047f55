export { ActivityScreen as default } from '../../components/wallet/ActivityScreen';
