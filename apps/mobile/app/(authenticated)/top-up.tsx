export { TopUpScreen as default } from '../../components/topUp/TopUpScreen';
