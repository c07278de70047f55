export { EnterCufeScreen as default } from '../../components/receipts/EnterCufeScreen';
