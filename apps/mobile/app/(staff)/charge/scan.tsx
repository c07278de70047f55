export { ChargeScannerScreen as default } from '../../../components/charge/ChargeScannerScreen';
